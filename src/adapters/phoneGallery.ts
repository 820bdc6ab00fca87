import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { Gallery } from '../services/Gallery';
import { downscalePhoto } from './downscalePhoto';

/** Android returns the user's own file, and not a copy, when a file manager supplied it. */
function isTemporaryCopy(uri: string): boolean {
  return Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
}

export const phoneGallery: Gallery = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({ mediaType: 'photo' });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(`launchImageLibrary returned no image, with errorCode "${errorCode}"`);
    }
    try {
      return await downscalePhoto(uri);
    } finally {
      if (isTemporaryCopy(uri)) {
        new File(uri).delete();
      }
    }
  },
};
