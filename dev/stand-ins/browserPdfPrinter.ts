import type { PdfPrinter } from '../../src/services/PdfPrinter';

/** Produces the HTML page that a phone would print. */
export const browserPdfPrinter: PdfPrinter = {
  printToFile: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
