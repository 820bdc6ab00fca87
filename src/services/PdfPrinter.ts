import type { PageSize } from '../domain/report/PageSize';

export interface PrintJob {
  html: string;
  pageSize: PageSize;
  /** The file name without its extension. The printer removes unsafe characters. */
  name: string;
}

export interface PdfPrinter {
  /** Resolves to the `file://` URI of the PDF. */
  printToFile: (job: PrintJob) => Promise<string>;
}
