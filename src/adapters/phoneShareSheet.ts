import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '../services/ShareSheet';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const phoneShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
