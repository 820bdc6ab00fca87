import { removeDirectionMarks } from '../domain/text/directionMarks';

/** Advance widths of Inter SemiBold in em, rounded up. */
const NARROW_CHARACTER = /[.,:;'!()\s/Iijlrtf]/;
const WIDE_CHARACTER = /[%@MWmw\u0633-\u0636\u2e80-\uffef]/;
const NARROW_WIDTH_EM = 0.34;
const WIDE_WIDTH_EM = 1;
const CAPITAL_WIDTH_EM = 0.74;
const DEFAULT_WIDTH_EM = 0.65;

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) {
    return NARROW_WIDTH_EM;
  }
  if (WIDE_CHARACTER.test(character)) {
    return WIDE_WIDTH_EM;
  }
  return /[A-Z]/.test(character) ? CAPITAL_WIDTH_EM : DEFAULT_WIDTH_EM;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  const characters = Array.from(removeDirectionMarks(text));
  return (
    fontSize * characters.reduce((sum, character) => sum + estimateCharacterWidth(character), 0)
  );
}

/** Returns the largest font size in `range` at which `text` fits on one line of `availableWidth`. */
export function fitFontSize(
  text: string,
  availableWidth: number,
  range: { min: number; max: number },
): number {
  const fittingSize = Math.floor(availableWidth / Math.max(estimateTextWidth(text, 1), 1));
  return Math.max(range.min, Math.min(range.max, fittingSize));
}
