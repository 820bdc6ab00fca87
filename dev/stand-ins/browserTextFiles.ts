import type { TextFiles } from '../../src/services/TextFiles';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserTextFiles: TextFiles = {
  async writeTemporaryFile(fileName, text) {
    const file = new File([text], fileName, { type: 'application/json' });
    return { uri: URL.createObjectURL(file), byteCount: file.size };
  },

  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (file === undefined) {
      return { status: 'error', code: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'error', code: 'tooLarge' }
      : { status: 'ok', value: await file.text() };
  },
};
