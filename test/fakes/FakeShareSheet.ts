import type { SharedFileType, ShareSheet } from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  sharedTexts: string[] = [];
  sharedFiles: { uri: string; fileType: SharedFileType }[] = [];

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
  };

  shareFile = async (uri: string, fileType: SharedFileType) => {
    this.sharedFiles.push({ uri, fileType });
  };
}
