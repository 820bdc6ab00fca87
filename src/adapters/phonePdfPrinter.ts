import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '../domain/report/PageSize';
import { sanitizeFileName } from '../domain/text/sanitizeFileName';
import type { PdfPrinter } from '../services/PdfPrinter';

/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Android would otherwise scale the document's text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

export const phonePdfPrinter: PdfPrinter = {
  async printToFile({ html, pageSize, name }) {
    const { uri } = await printToFileAsync({
      html,
      width: pageSize.widthPoints,
      height: pageSize.heightPoints,
      margins: MARGINS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    // expo-print gives the file a random name, which the share sheet would show.
    const namedFile = new File(Paths.cache, `${sanitizeFileName(name)}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
