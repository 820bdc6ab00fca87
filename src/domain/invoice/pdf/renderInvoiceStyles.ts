import { html, type Html } from '../../text/html';

/** Keeps the footer within the page margin. */
const MAX_FOOTER_TEXT_LENGTH = 100;

interface PageFooter {
  sellerName: string;
  /** The invoice number, or the word for a draft. */
  reference: string;
  isRightToLeft: boolean;
}

/** Escapes every character, so that `text` can end neither the string nor the style element. */
function renderCssString(text: string): Html {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return html`"${escapes.slice(0, MAX_FOOTER_TEXT_LENGTH).join('')}"`;
}

// No rule has a bottom margin, because one that overflows the last page adds a blank page.
export function renderInvoiceStyles({ sellerName, reference, isRightToLeft }: PageFooter): Html {
  const startEdge = isRightToLeft ? 'right' : 'left';
  const endEdge = isRightToLeft ? 'left' : 'right';
  return html`
    @page {
      font: 8.5pt Inter, -apple-system, Roboto, 'Noto Sans', sans-serif;
      color: #5f6475;
      @bottom-${startEdge} { content: ${renderCssString(sellerName)}; unicode-bidi: plaintext; }
      @bottom-center { content: counter(page) '/' counter(pages); }
      @bottom-${endEdge} { content: ${renderCssString(reference)}; }
    }
    body { font-size: 10pt; font-variant-numeric: normal; }
    h1 { font-size: 28pt; line-height: 1.25; }
    h2 { color: #5f6475; font-size: 9pt; font-weight: 400; break-after: avoid; }
    strong { font-size: 11.5pt; font-weight: 600; }
    header { display: flex; align-items: center; gap: 26pt; }
    header > :first-child { flex: 1; }
    .reference { color: #2f43cc; }
    .draft { display: inline-block; padding: 1pt 10pt; border-radius: 6pt; background: #ffefc9; }
    .date { text-align: end; white-space: nowrap; font-weight: 600; }
    .text { white-space: pre-line; unicode-bidi: plaintext; text-align: ${startEdge}; overflow-wrap: anywhere; }
    .parties { display: flex; gap: 20pt; margin-top: 24pt; }
    .parties > * { flex: 1; min-width: 0; }
    .figure { padding-inline-start: 18pt; text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .lines { margin-top: 26pt; border-collapse: separate; border-spacing: 0; }
    .lines th { font-weight: 600; }
    .lines th:first-child { width: 42%; }
    .dense, .dense th { font-size: 7.5pt; }
    .dense .figure { padding-inline-start: 7pt; }
    .summary { padding-top: 16pt; break-inside: avoid; break-before: avoid; }
    .totals { width: auto; min-width: 44%; margin-inline-start: auto; }
    .totals td { padding: 4.5pt 0; border: 0; }
    .totals .figure { padding-inline-start: 24pt; }
    .totals .total td { padding-top: 9pt; border-top: 1pt solid #151a2d; font-size: 14pt; font-weight: 700; }
    .words { margin-top: 14pt; padding: 12pt 15pt; border-radius: 10pt; background: #f5f4f0; }
    .words p + p { margin-top: 4pt; }
    .notes { margin-top: 22pt; }
  `;
}
