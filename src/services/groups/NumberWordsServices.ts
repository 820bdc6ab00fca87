export type NumberWordsServices = Record<never, never>;
