import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { TextFiles } from '../services/TextFiles';

export const phoneTextFiles: TextFiles = {
  async writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    return { uri: file.uri, byteCount: file.size };
  },

  async pickFile(maxByteCount) {
    // No type filter is set, because messaging and cloud apps often drop a file's media type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return { status: 'error', code: 'cancelled' };
    }
    // The size is the copy's, because a document provider need not report one.
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxByteCount) {
        return { status: 'error', code: 'tooLarge' };
      }
      return { status: 'ok', value: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
