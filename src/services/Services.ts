import type { Database } from '@nozbe/watermelondb';

import type { Ads } from './Ads';
import type { AppLifecycle } from './AppLifecycle';
import type { AppWindow } from './AppWindow';
import type { Camera } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { FeatureFlagSource } from './FeatureFlagSource';
import type { Gallery } from './Gallery';
import type { Haptics } from './Haptics';
import type { LayoutDirection } from './LayoutDirection';
import type { Localization } from './Localization';
import type { Microphone } from './Microphone';
import type { Network } from './Network';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PdfPrinter } from './PdfPrinter';
import type { RecognitionService } from './RecognitionService';
import type { ShareSheet } from './ShareSheet';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { TextFiles } from './TextFiles';

/** Every device capability that the app uses. An entry point builds it and passes it to `App`. */
export interface Services {
  /** Rejects, leaving stored data untouched, when the database cannot be opened. */
  openDatabase: () => Promise<Database>;
  /** Always returns the same camera. Its library queries the hardware on import, so it loads late. */
  loadCamera: () => Camera;
  appVersion: string;
  ads: Ads;
  appLifecycle: AppLifecycle;
  appWindow: AppWindow;
  clipboard: Clipboard;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  featureFlagSource: FeatureFlagSource;
  gallery: Gallery;
  haptics: Haptics;
  layoutDirection: LayoutDirection;
  localization: Localization;
  microphone: Microphone;
  network: Network;
  notificationScheduler: NotificationScheduler;
  pdfPrinter: PdfPrinter;
  recognition: RecognitionService;
  shareSheet: ShareSheet;
  speechSynthesizer: SpeechSynthesizer;
  textFiles: TextFiles;
}
