import { isRightToLeft, type WordsLanguage } from '../languages/Language';
import { html, type Html } from '../text/html';
import { PAGE_MARGIN_POINTS, type PageSize } from './PageSize';

interface PrintDocument {
  title: string;
  language: WordsLanguage;
  pageSize: PageSize;
  /** CSS rules added to the base rules. */
  styles: Html;
  body: Html;
}

const BASE_STYLES = html`
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10.5pt/1.5 Inter, -apple-system, Roboto, 'Noto Sans', sans-serif;
    font-variant-numeric: tabular-nums;
    color: #151a2d;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th { padding: 6pt 0; border-bottom: 1pt solid #151a2d; color: #5f6475; font-size: 9pt; text-align: start; }
  td { padding: 7pt 0; border-bottom: 0.5pt solid #e2e0d9; vertical-align: top; }
  .muted { color: #5f6475; }
  .end { text-align: end; }
`;

/** Returns a self-contained HTML page. Its content security policy blocks scripts and requests. */
export function renderPrintDocument({
  title,
  language,
  pageSize,
  styles,
  body,
}: PrintDocument): string {
  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        <style>
          @page { size: ${pageSize.name}; margin: ${String(PAGE_MARGIN_POINTS)}pt; }
          ${BASE_STYLES}
          ${styles}
        </style>
      </head>
      <body>${body}</body>
    </html>`.markup;
}
