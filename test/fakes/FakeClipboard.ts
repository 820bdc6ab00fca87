import type { Clipboard } from '../../src/services/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  writeText = async (text: string) => {
    this.text = text;
  };

  readText = async () => this.text;
}
