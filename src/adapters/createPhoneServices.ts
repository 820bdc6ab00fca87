import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { Services } from '../services/Services';
import { createHttpFeatureFlagSource } from './createHttpFeatureFlagSource';
import { createHttpRecognitionService } from './createHttpRecognitionService';
import { createPhoneAppWindow } from './createPhoneAppWindow';
import { createPhoneDateTimePicker } from './createPhoneDateTimePicker';
import { createPhoneMicrophone } from './createPhoneMicrophone';
import { createPhoneNotificationScheduler } from './createPhoneNotificationScheduler';
import { createPhoneSpeechSynthesizer } from './createPhoneSpeechSynthesizer';
import { openPhoneDatabase } from './openPhoneDatabase';
import { phoneAds } from './phoneAds';
import { phoneAppLifecycle } from './phoneAppLifecycle';
import { phoneClipboard } from './phoneClipboard';
import { phoneGallery } from './phoneGallery';
import { phoneHaptics } from './phoneHaptics';
import { phoneLayoutDirection } from './phoneLayoutDirection';
import { phoneLocalization } from './phoneLocalization';
import { phoneNetwork } from './phoneNetwork';
import { phonePdfPrinter } from './phonePdfPrinter';
import { phoneShareSheet } from './phoneShareSheet';
import { phoneTextFiles } from './phoneTextFiles';

export function createPhoneServices(): Services {
  return {
    openDatabase: openPhoneDatabase,
    loadCamera: () => require('./phoneCamera').phoneCamera,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    ads: phoneAds,
    appLifecycle: phoneAppLifecycle,
    appWindow: createPhoneAppWindow(),
    clipboard: phoneClipboard,
    clock: { getTimestamp: () => Date.now() },
    dateTimePicker: createPhoneDateTimePicker(),
    featureFlagSource: createHttpFeatureFlagSource(process.env.EXPO_PUBLIC_BACKEND_URL),
    gallery: phoneGallery,
    haptics: phoneHaptics,
    layoutDirection: phoneLayoutDirection,
    localization: phoneLocalization,
    microphone: createPhoneMicrophone(),
    network: phoneNetwork,
    notificationScheduler: createPhoneNotificationScheduler(),
    pdfPrinter: phonePdfPrinter,
    recognition: createHttpRecognitionService(process.env.EXPO_PUBLIC_BACKEND_URL),
    shareSheet: phoneShareSheet,
    speechSynthesizer: createPhoneSpeechSynthesizer(),
    textFiles: phoneTextFiles,
  };
}
