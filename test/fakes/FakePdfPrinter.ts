import type { PdfPrinter, PrintJob } from '../../src/services/PdfPrinter';

export class FakePdfPrinter implements PdfPrinter {
  jobs: PrintJob[] = [];

  printToFile = async (job: PrintJob) => {
    this.jobs.push(job);
    return `file:///cache/${job.name}.pdf`;
  };
}
