import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/Clipboard';

export const phoneClipboard: Clipboard = {
  async writeText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
