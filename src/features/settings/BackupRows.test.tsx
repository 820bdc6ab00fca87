import { screen } from '@testing-library/react-native';

import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { createIssuedInvoice } from '../../../test/sampleInvoices';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';
import { serializeBackup } from '../../domain/backup/Backup';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';

let services;

function createBackupText() {
  return serializeBackup({
    settings: { ...createDefaultSettings(US_DEVICE_LOCALE), defaultSellerName: 'Cedar Workshop' },
    preferences: [{ key: 'invoices.taxPercent', value: '7.7' }],
    history: [],
    invoices: [createIssuedInvoice()],
    reminders: [],
  });
}

beforeEach(async () => {
  services = await renderApp();
  services.textFiles.pickedText = createBackupText();
  await pressTab('Settings');
});

test('Export backup shares one dated JSON file', async () => {
  await pressButton('Export backup');

  expect(services.shareSheet.sharedFiles).toEqual([
    { uri: 'file:///cache/multi-tool-backup-2027-01-08.json', fileType: 'json' },
  ]);
});

test('Export backup refuses a file that could not be restored', async () => {
  services.textFiles.byteCount = 50_000_001;

  await pressButton('Export backup');

  expect(screen.getByText(/^A backup holds up to 50 MB/)).toBeOnTheScreen();
});

test('Restore backup says what it will add', async () => {
  await pressButton('Restore backup');

  expect(
    screen.getByText(/Invoices: 1.*Settings: Seller details.*Next invoice number: 3/s),
  ).toBeOnTheScreen();
});

test('Cancel restores nothing', async () => {
  await pressButton('Restore backup');

  await pressButton('Cancel');
  await pressTab('Invoices');

  expect(screen.getByText('Create your first invoice.')).toBeVisible();
});

describe('after a restore', () => {
  beforeEach(async () => {
    await pressButton('Restore backup');
    await pressButton('Restore');
  });

  test('a restored choice applies without a restart', async () => {
    await pressTab('Invoices');
    await pressButton('Add invoice');
    await pressButton('Add item');

    expect(screen.getByDisplayValue('7.7')).toBeOnTheScreen();
  });

  test('the same file has nothing to add', async () => {
    await pressButton('Restore backup');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  test('another file’s invoice with the same number is named', async () => {
    services.textFiles.pickedText = createBackupText();

    await pressButton('Restore backup');

    expect(screen.getByText(/already in use on this phone: • INV-2027-0002/)).toBeOnTheScreen();
  });
});

test.each([
  ['damaged', { pickedText: createBackupText().slice(0, 200) }, /is damaged/],
  ['foreign', { pickedText: '[]' }, /isn’t a backup/],
  [
    'newer',
    { pickedText: createBackupText().replace('"version":1', '"version":2') },
    /newer version/,
  ],
  ['oversized', { byteCount: 50_000_001 }, /over 50 MB/],
  ['unreadable', { pickFile: () => Promise.reject(new Error('I/O error')) }, /Couldn’t read/],
])('says why a file that is %s changes nothing', async (_name, fakeChanges, message) => {
  Object.assign(services.textFiles, fakeChanges);

  await pressButton('Restore backup');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
