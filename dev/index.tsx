import '@expo/metro-runtime';

import logger from '@nozbe/watermelondb/utils/common/logger';
import { registerRootComponent } from 'expo';

import { createPreview } from './createPreview';
import { loadFonts } from './loadFonts';
import { PhoneFrame } from './PhoneFrame';

logger.silence();

void Promise.all([createPreview(new URLSearchParams(location.search)), loadFonts()]).then(
  ([preview]) => registerRootComponent(() => <PhoneFrame {...preview} />),
);
