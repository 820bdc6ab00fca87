import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { Services } from '../services/Services';
import { createPhoneAppWindow } from './createPhoneAppWindow';
import { createPhoneNumberWordsServices } from './groups/createPhoneNumberWordsServices';
import { createPhoneBackupServices } from './groups/createPhoneBackupServices';
import { createPhoneDateTimeServices } from './groups/createPhoneDateTimeServices';
import { createPhoneOnlineServices } from './groups/createPhoneOnlineServices';
import { openPhoneDatabase } from './openPhoneDatabase';
import { phoneAppLifecycle } from './phoneAppLifecycle';
import { phoneClipboard } from './phoneClipboard';
import { phoneHaptics } from './phoneHaptics';
import { phoneLayoutDirection } from './phoneLayoutDirection';
import { phoneLocalization } from './phoneLocalization';
import { phonePdfPrinter } from './phonePdfPrinter';
import { phoneShareSheet } from './phoneShareSheet';

export function createPhoneServices(): Services {
  return {
    openDatabase: openPhoneDatabase,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    appLifecycle: phoneAppLifecycle,
    appWindow: createPhoneAppWindow(),
    clipboard: phoneClipboard,
    clock: { getTimestamp: () => Date.now() },
    haptics: phoneHaptics,
    layoutDirection: phoneLayoutDirection,
    localization: phoneLocalization,
    pdfPrinter: phonePdfPrinter,
    shareSheet: phoneShareSheet,
    ...createPhoneNumberWordsServices(),
    ...createPhoneBackupServices(),
    ...createPhoneDateTimeServices(),
    ...createPhoneOnlineServices(),
  };
}
