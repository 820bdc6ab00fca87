import { isolateLeftToRight } from '../../text/directionMarks';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3]/;

/** Latin text is matched only to skip it: the digits in it already run from left to right. */
const LATIN_TEXT_OR_FIGURE =
  /[A-Za-z][ -~]*|(\+?[\d٠-٩۰-۹]+(?:[ .,:/٫٬-][\d٠-٩۰-۹]+)*[A-Za-z\d%]*)/g;

/** Two groups with only a space between them may be two numbers, such as a street and a postcode. */
const GROUPED_FIGURE = /-|^[+0٠۰].* | .* /;

/**
 * Keeps "+966 11 234 5678" and "2027-01-08" in order inside Arabic or Hebrew text, where the Unicode
 * bidirectional algorithm would lay their groups out from right to left.
 */
export function isolateFigures(text: string): string {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) {
    return text;
  }
  return text.replace(LATIN_TEXT_OR_FIGURE, (match, figure?: string) =>
    figure !== undefined && GROUPED_FIGURE.test(figure) ? isolateLeftToRight(figure) : match,
  );
}
