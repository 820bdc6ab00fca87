import { html, type Html } from '../../text/html';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3]/;

/** Latin text is matched only to skip it: the digits in it already run from left to right. */
const LATIN_TEXT_OR_FIGURE =
  /([A-Za-z][ -~]*|\+?[\d٠-٩۰-۹]+(?:[ .,:/٫٬-][\d٠-٩۰-۹]+)*[A-Za-z\d%]*)/;
const FIGURE_START = /^\+?[\d٠-٩۰-۹]/;

/** Two groups with only a space between them may be two numbers, such as a street and a postcode. */
const GROUPED_FIGURE = /-|^[+0٠۰].* | .* /;

/**
 * Keeps "+966 11 234 5678" and "2027-01-08" in order inside Arabic or Hebrew text, where the Unicode
 * bidirectional algorithm would lay their groups out from right to left. It uses markup, because
 * direction marks would be copied from the PDF along with an account number.
 */
export function isolateFigures(text: string): Html {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) {
    return html`${text}`;
  }
  const renderPart = (part: string) =>
    FIGURE_START.test(part) && GROUPED_FIGURE.test(part)
      ? html`<bdi dir="ltr">${part}</bdi>`
      : html`${part}`;
  return html`${text.split(LATIN_TEXT_OR_FIGURE).map(renderPart)}`;
}
