import type { PickedText, TextFiles } from '../../src/services/TextFiles';

export class FakeTextFiles implements TextFiles {
  writtenTexts: string[] = [];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null = null;
  /** The size reported for every file. */
  byteCount = 1000;

  writeTemporaryFile = async (fileName: string, text: string) => {
    this.writtenTexts.push(text);
    return { uri: `file:///cache/${fileName}`, byteCount: this.byteCount };
  };

  pickFile = async (maxByteCount: number): Promise<PickedText> => {
    if (this.pickedText === null) {
      return { status: 'error', code: 'cancelled' };
    }
    if (this.byteCount > maxByteCount) {
      return { status: 'error', code: 'tooLarge' };
    }
    return { status: 'ok', value: this.pickedText };
  };
}
