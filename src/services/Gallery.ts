import type { Photo } from './Photo';

export interface Gallery {
  /** Needs no permission. Resolves to null when the user cancels, and rejects on a bad file. */
  pickPhoto: () => Promise<Photo | null>;
}
