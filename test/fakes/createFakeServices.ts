import type { Services } from '../../src/services/Services';
import { createMemoryDatabase } from './createMemoryDatabase';
import { FakeAds } from './FakeAds';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppWindow } from './FakeAppWindow';
import { FakeCamera } from './FakeCamera';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { FakeFeatureFlagSource } from './FakeFeatureFlagSource';
import { FakeGallery } from './FakeGallery';
import { FakeHaptics } from './FakeHaptics';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeLocalization } from './FakeLocalization';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakeRecognitionService } from './FakeRecognitionService';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer';
import { FakeTextFiles } from './FakeTextFiles';

/** Returns a fake of every service, and the `database` that `openDatabase` resolves to. */
export function createFakeServices(database = createMemoryDatabase()) {
  const camera = new FakeCamera();
  const clock = new FakeClock();
  const services = {
    openDatabase: async () => database,
    loadCamera: () => camera,
    appVersion: '1.0.0 (1)',
    ads: new FakeAds(),
    appLifecycle: new FakeAppLifecycle(),
    appWindow: new FakeAppWindow(),
    clipboard: new FakeClipboard(),
    clock,
    dateTimePicker: fakeDateTimePicker,
    featureFlagSource: new FakeFeatureFlagSource(),
    gallery: new FakeGallery(),
    haptics: new FakeHaptics(),
    layoutDirection: new FakeLayoutDirection(),
    localization: new FakeLocalization(),
    microphone: new FakeMicrophone(),
    network: new FakeNetwork(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    pdfPrinter: new FakePdfPrinter(),
    recognition: new FakeRecognitionService(),
    shareSheet: new FakeShareSheet(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    textFiles: new FakeTextFiles(),
  } satisfies Services;
  return { ...services, database };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
