import type { Report, ReportRow } from './Report';

function renderRows(rows: ReportRow[]): string {
  return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

/** Returns the title, inputs and results as a plain-text message. */
export function renderReportText({ title, inputs, results }: Report): string {
  return [title, renderRows(inputs), renderRows(results)]
    .filter((section) => section !== '')
    .join('\n\n');
}
