import type { Services } from '../../src/services/Services';
import { createMemoryDatabase } from './createMemoryDatabase';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppWindow } from './FakeAppWindow';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeLocalization } from './FakeLocalization';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakeShareSheet } from './FakeShareSheet';
import { createFakeNumberWordsServices } from './groups/createFakeNumberWordsServices';
import { createFakeBackupServices } from './groups/createFakeBackupServices';
import { createFakeDateTimeServices } from './groups/createFakeDateTimeServices';
import { createFakeOnlineServices } from './groups/createFakeOnlineServices';

/** Returns a fake of every service, and the `database` that `openDatabase` resolves to. */
export function createFakeServices(database = createMemoryDatabase()) {
  const clock = new FakeClock();
  const services = {
    openDatabase: async () => database,
    appVersion: '1.0.0 (1)',
    appLifecycle: new FakeAppLifecycle(),
    appWindow: new FakeAppWindow(),
    clipboard: new FakeClipboard(),
    clock,
    haptics: new FakeHaptics(),
    layoutDirection: new FakeLayoutDirection(),
    localization: new FakeLocalization(),
    pdfPrinter: new FakePdfPrinter(),
    shareSheet: new FakeShareSheet(),
    ...createFakeNumberWordsServices(clock),
    ...createFakeBackupServices(clock),
    ...createFakeDateTimeServices(clock),
    ...createFakeOnlineServices(clock),
  } satisfies Services;
  return { ...services, database };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
