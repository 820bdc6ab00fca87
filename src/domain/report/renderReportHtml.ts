import type { Language } from '../languages/Language';
import { html, type Html } from '../text/html';
import type { PageSize } from './PageSize';
import { renderPrintDocument } from './renderPrintDocument';
import type { Report, ReportRow, ReportTable } from './Report';

interface ReportOptions {
  language: Language;
  pageSize: PageSize;
  dateText: string;
  labels: { inputs: string; steps: string };
}

const STYLES = html`
  h1 { font-size: 22pt; line-height: 1.3; }
  h2 { margin: 22pt 0 2pt; font-size: 12pt; break-after: avoid; }
  table { table-layout: fixed; }
  .headline { margin: 18pt 0 8pt; padding: 14pt 16pt; border-radius: 10pt; background: #f5f4f0; }
  .headline strong { font-size: 20pt; font-weight: 600; }
  .value { width: 60%; padding-inline-start: 12pt; font-weight: 600; }
  .columns { font-size: 9pt; }
  .columns td { padding: 3pt 0; }
  .columns td + td, .columns th + th { text-align: end; }
`;

function renderRow({ label, value }: ReportRow): Html {
  return html`<tr><td class="muted">${label}</td><td class="value end"><bdi>${value}</bdi></td></tr>`;
}

function renderSection(title: string, rows: ReportRow[]): Html | null {
  return rows.length === 0 ? null : html`<h2>${title}</h2><table>${rows.map(renderRow)}</table>`;
}

function renderTable({ title, columnTitles, rows }: ReportTable): Html {
  const renderCell = (cell: string) => html`<td><bdi>${cell}</bdi></td>`;
  return html`<h2>${title}</h2>
    <table class="columns">
      <thead><tr>${columnTitles.map((columnTitle) => html`<th>${columnTitle}</th>`)}</tr></thead>
      <tbody>${rows.map((cells) => html`<tr>${cells.map(renderCell)}</tr>`)}</tbody>
    </table>`;
}

export function renderReportHtml(
  report: Report,
  { language, pageSize, dateText, labels }: ReportOptions,
): string {
  const [headline, ...otherResults] = report.results;
  const body = html`<h1>${report.title}</h1>
    <p class="muted">${dateText}</p>
    <div class="headline">
      <p class="muted">${headline.label}</p>
      <strong><bdi>${headline.value}</bdi></strong>
    </div>
    <table>${otherResults.map(renderRow)}</table>
    ${renderSection(labels.inputs, report.inputs)}
    ${renderSection(labels.steps, report.steps ?? [])}
    ${report.table === undefined ? null : renderTable(report.table)}
    ${report.note === undefined ? null : html`<h2>${report.note.title}</h2><p>${report.note.text}</p>`}`;
  return renderPrintDocument({ title: report.title, language, pageSize, styles: STYLES, body });
}
