import type { Database } from '@nozbe/watermelondb';

import { readBackup } from '../../src/database/backup/readBackup';
import { initializeSettings } from '../../src/database/settings/settingsOperations';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  serializeBackup,
} from '../../src/domain/backup/Backup';
import { DAY_MS } from '../../src/domain/dates/timeUnits';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { createMemoryDatabase } from '../../test/fakes/createMemoryDatabase';
import { createLine, createLines, createParty, SAMPLE_TIME } from '../../test/sampleInvoices';
import { storeDraft, storeIssuedInvoice } from '../../test/storeSampleInvoices';
import type { Preview, Scenario } from './Scenario';

function storeSettings(database: Database, { localization }: FakeServices): Promise<void> {
  return initializeSettings(database, {
    ...createDefaultSettings(localization.getDeviceLocale()),
    defaultSellerName: 'Cedar Workshop',
    defaultSellerAddress: '12 Mill Lane',
  });
}

async function storeSampleInvoices(database: Database, fakes: FakeServices): Promise<void> {
  const getTime = (ageDays: number) => ({
    ...SAMPLE_TIME,
    timestamp: fakes.clock.getTimestamp() - ageDays * DAY_MS,
    timeZone: fakes.localization.getDeviceLocale().timeZone,
  });
  const createContent = (
    clientName: string,
    description: string,
    quantity: string,
    unitPrice: string,
  ) => ({
    client: createParty(clientName, '27 Market Square'),
    lines: [createLine(description, quantity, unitPrice), createLine('Delivery', '1', '80')],
  });
  await storeSettings(database, fakes);
  await storeDraft(database, createContent('Olive Studio', 'Walnut desk', '2', '510'), getTime(10));
  await storeIssuedInvoice(
    database,
    createContent('Atlas Textiles', 'Pine shelf', '8', '65'),
    getTime(4),
  );
  await storeIssuedInvoice(
    database,
    { notes: 'Payment by bank transfer within 30 days.' },
    getTime(0),
  );
  await storeDraft(database, createContent('North Bakery', 'Bread board', '4', '20'), getTime(0));
}

/** Makes "Restore backup" receive `text` without opening the browser's file picker. */
function setPickedText({ fakes, services }: Preview, text: string): void {
  fakes.textFiles.pickedText = text;
  services.textFiles = fakes.textFiles;
}

export const INVOICE_SCENARIOS: Record<string, Scenario> = {
  invoices: ({ fakes }) => storeSampleInvoices(fakes.database, fakes),
  async 'invoices-longest'({ fakes }) {
    await storeSettings(fakes.database, fakes);
    await storeDraft(fakes.database, {
      client: createParty('Parts Depot'),
      lines: createLines(500),
    });
    const longLine = createLine(
      'Hand-finished conference table in European oak, with cable ducts',
      '1234.5',
      '77777777777.7777',
    );
    const content = {
      client: createParty(
        'Donaudampfschifffahrtsgesellschaft Wien und Niederösterreich',
        'Handelskai 265\n1020 Wien\nÖsterreich',
        'ATU00000000',
      ),
      lines: [{ ...longLine, discountPercent: '12.5' }, createLine('Deposit', '1', '-500', '0')],
      currency: 'KWD',
    };
    await storeIssuedInvoice(fakes.database);
    await storeIssuedInvoice(fakes.database, { ...content, secondWordsLanguage: 'ar' });
  },
  /** With `invoices` too, the backup's invoice numbers are already in use. */
  async 'backup-valid'(preview) {
    const otherDatabase = createMemoryDatabase();
    await storeSampleInvoices(otherDatabase, preview.fakes);
    setPickedText(preview, serializeBackup(await readBackup(otherDatabase)));
  },
  'backup-damaged': (preview) => setPickedText(preview, `{"format":"${BACKUP_FORMAT}","vers`),
  'backup-foreign': (preview) => setPickedText(preview, '{"contacts":[]}'),
  'backup-newer': (preview) =>
    setPickedText(preview, JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION + 1 })),
  'backup-too-large'(preview) {
    setPickedText(preview, '');
    preview.fakes.textFiles.byteCount = MAX_BACKUP_BYTES + 1;
  },
  'backup-file-failure'({ services }) {
    const rejectRequest = () => Promise.reject(new Error('Simulated failure'));
    services.textFiles = { pickFile: rejectRequest, writeTemporaryFile: rejectRequest };
  },
};
