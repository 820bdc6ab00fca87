import '@expo/metro-runtime';

import logger from '@nozbe/watermelondb/utils/common/logger';
import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';

import { createPreview } from './createPreview';
import { loadFonts } from './loadFonts';

logger.silence();

async function startPreview() {
  const [preview] = await Promise.all([
    createPreview(new URLSearchParams(location.search)),
    loadFonts(),
  ]);
  // Libraries read this flag when they are imported, and react-native-web does not set it.
  I18nManager.isRTL = preview.services.layoutDirection.isRightToLeft();
  const { PhoneFrame }: typeof import('./PhoneFrame') = require('./PhoneFrame');
  registerRootComponent(() => <PhoneFrame {...preview} />);
}

void startPreview();
