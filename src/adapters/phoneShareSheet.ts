import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '../services/ShareSheet';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** On iOS, `Share.share` stays pending when the user picks an app and then cancels in it. */
const SHARE_TEXT_TIMEOUT_MS = 1000;

export const phoneShareSheet: ShareSheet = {
  async shareText(text) {
    const timeout = new Promise((resolve) => setTimeout(resolve, SHARE_TEXT_TIMEOUT_MS));
    await Promise.race([Share.share({ message: text }), timeout]);
  },
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
