export type SharedFileType = 'pdf' | 'json';

/** Both methods also resolve when the user cancels, and may resolve while the sheet is open. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, fileType: SharedFileType) => Promise<void>;
}
