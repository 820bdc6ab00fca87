const DIRECTION_AND_ZERO_WIDTH_MARKS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Keeps the sign, digits and unit of `text` in order inside a right-to-left sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function isolateRightToLeft(text: string): string {
  return `\u2067${text}\u2069`;
}

export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_AND_ZERO_WIDTH_MARKS, '');
}
