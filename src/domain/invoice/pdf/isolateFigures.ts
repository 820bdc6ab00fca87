import { isolateLeftToRight } from '../../text/directionMarks';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3]/;

/** Digit groups joined by spaces or hyphens, such as a phone number, unless Latin text leads them. */
const LATIN_RUN_OR_DIGIT_GROUPS = /[A-Za-z][ -~]*|(\+?[\d٠-٩۰-۹]+(?:[ .,/-][\d٠-٩۰-۹]+)*)/g;

/**
 * Keeps "+966 11 234 5678" and "2027-01-08" in order inside Arabic or Hebrew text, where the Unicode
 * bidirectional algorithm would lay their groups out from right to left.
 */
export function isolateFigures(text: string): string {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) {
    return text;
  }
  return text.replace(LATIN_RUN_OR_DIGIT_GROUPS, (match, digitGroups?: string) =>
    digitGroups === undefined ? match : isolateLeftToRight(digitGroups),
  );
}
