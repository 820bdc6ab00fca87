import type { Database } from '@nozbe/watermelondb';

import type { AppLifecycle } from './AppLifecycle';
import type { AppWindow } from './AppWindow';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { NumberWordsServices } from './groups/NumberWordsServices';
import type { BackupServices } from './groups/BackupServices';
import type { DateTimeServices } from './groups/DateTimeServices';
import type { OnlineServices } from './groups/OnlineServices';
import type { Haptics } from './Haptics';
import type { LayoutDirection } from './LayoutDirection';
import type { Localization } from './Localization';
import type { PdfPrinter } from './PdfPrinter';
import type { ShareSheet } from './ShareSheet';

/** Every device capability that the app uses. An entry point builds it and passes it to `App`. */
export interface Services
  extends NumberWordsServices, BackupServices, DateTimeServices, OnlineServices {
  /** Rejects, leaving stored data untouched, when the database cannot be opened. */
  openDatabase: () => Promise<Database>;
  appVersion: string;
  appLifecycle: AppLifecycle;
  appWindow: AppWindow;
  clipboard: Clipboard;
  clock: Clock;
  haptics: Haptics;
  layoutDirection: LayoutDirection;
  localization: Localization;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
}
