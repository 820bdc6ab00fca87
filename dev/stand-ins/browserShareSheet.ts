import type { ShareSheet } from '../../src/services/ShareSheet';

/** Opens what a phone would share in a new browser tab. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    window.open(URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' })));
  },
  async shareFile(uri) {
    window.open(uri);
  },
};
