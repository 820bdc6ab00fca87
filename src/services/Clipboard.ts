export interface Clipboard {
  writeText: (text: string) => Promise<void>;
  /** Resolves to an empty string when the clipboard holds no text or the user denies access. */
  readText: () => Promise<string>;
}
