import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Translations } from './src/i18n/loadTranslations';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.multitoolcalculator';

/** Google's published test IDs, which serve only test ads. */
const ADMOB_ANDROID_APP_ID =
  process.env.ADMOB_ANDROID_APP_ID ?? 'ca-app-pub-3940256099942544~3347511713';
const ADMOB_IOS_APP_ID = process.env.ADMOB_IOS_APP_ID ?? 'ca-app-pub-3940256099942544~1458002511';

const GOOGLE_SK_AD_NETWORK_ID = 'cstr6suwn9.skadnetwork';

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const INTER_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  weight: parseInt(style, 10),
}));

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const LANGUAGES = readdirSync(LOCALES_DIRECTORY).map((fileName) =>
  path.basename(fileName, '.json'),
);

function readPermissionTexts(language: string) {
  const { permissions }: Translations = require(path.join(LOCALES_DIRECTORY, `${language}.json`));
  return {
    NSCameraUsageDescription: permissions.camera,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryUsageDescription: permissions.photoLibrary,
  };
}

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: 'Multi Tool',
  slug: 'multi-tool-calculator',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: readPermissionTexts('en'),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#151A2D',
    },
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    // Auto Backup would upload invoices to Google Drive, and About says that they stay on the phone.
    allowBackup: false,
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language === 'sr' ? 'sr-Latn' : language,
      { ios: readPermissionTexts(language) },
    ]),
  ),
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2F43CC' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#F5F4F0',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0C0E16' },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: readPermissionTexts('en').NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: ADMOB_ANDROID_APP_ID,
        iosAppId: ADMOB_IOS_APP_ID,
        delayAppMeasurementInit: true,
        skAdNetworkItems: [GOOGLE_SK_AD_NETWORK_ID],
      },
    ],
  ],
};

export default withoutPushEntitlement(config);
