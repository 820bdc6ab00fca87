import { formatNumber, MINUS_SIGN } from '../../numbers/formatNumber';
import { html, type Html } from '../../text/html';
import type { InvoiceLine } from '../Invoice';
import type { InvoiceSnapshot } from '../InvoiceSnapshot';
import { toPrintedLine, type PrintedLine } from '../toPrintedLine';
import { isolateFigures } from './isolateFigures';

/** When the figure columns hold more characters than this, the table uses a smaller font. */
const MAX_REGULAR_FIGURES_LENGTH = 44;

interface FigureColumn {
  title: string;
  formatCell: (line: PrintedLine) => string;
}

function formatAmount(amount: string, { moneyPattern, numberFormat }: InvoiceSnapshot): string {
  const sign = amount.startsWith('-') ? MINUS_SIGN : '';
  return sign + moneyPattern.replace('0', formatNumber(amount.replace('-', ''), numberFormat));
}

function formatPercent(percent: string, { numberFormat }: InvoiceSnapshot): string {
  return `${formatNumber(percent, numberFormat)}%`;
}

function renderFigureCell(text: string): Html {
  return html`<td class="figure"><bdi dir="ltr">${text}</bdi></td>`;
}

function listFigureColumns(lines: PrintedLine[], snapshot: InvoiceSnapshot): FigureColumn[] {
  const { labels, numberFormat } = snapshot;
  const columns: FigureColumn[] = [
    { title: labels.quantity, formatCell: (line) => formatNumber(line.quantity, numberFormat) },
    { title: labels.unitPrice, formatCell: (line) => formatAmount(line.unitPrice, snapshot) },
  ];
  if (lines.some(({ discountPercent }) => discountPercent !== '0')) {
    columns.push({
      title: labels.discount,
      formatCell: (line) => formatPercent(line.discountPercent, snapshot),
    });
  }
  if (lines.some(({ taxPercent }) => taxPercent !== '0')) {
    columns.push({
      title: labels.tax,
      formatCell: (line) => formatPercent(line.taxPercent, snapshot),
    });
  }
  columns.push({ title: labels.total, formatCell: (line) => formatAmount(line.total, snapshot) });
  return columns;
}

export function renderLineTable(invoiceLines: InvoiceLine[], snapshot: InvoiceSnapshot): Html {
  const lines = invoiceLines.map((line, index) => toPrintedLine(line, index, snapshot.totals));
  const columns = listFigureColumns(lines, snapshot);
  const figuresLength = columns
    .map(({ formatCell }) => Math.max(...lines.map((line) => formatCell(line).length)))
    .reduce((sum, columnLength) => sum + columnLength);
  const renderRow = (line: PrintedLine) =>
    html`<tr>
      <td class="text">${isolateFigures(line.description)}</td>
      ${columns.map(({ formatCell }) => renderFigureCell(formatCell(line)))}
    </tr>`;
  return html`<table class="lines ${figuresLength > MAX_REGULAR_FIGURES_LENGTH ? 'dense' : ''}">
    <thead><tr>
      <th>${snapshot.labels.description}</th>
      ${columns.map(({ title }) => html`<th class="figure">${title}</th>`)}
    </tr></thead>
    <tbody>${lines.map(renderRow)}</tbody>
  </table>`;
}

function renderTaxRows(snapshot: InvoiceSnapshot): Html[] {
  const { taxRows } = snapshot.totals;
  if (taxRows.every(({ taxPercent }) => taxPercent === '0')) {
    return [];
  }
  return taxRows.map(({ taxPercent, netAmount, taxAmount }) => {
    const taxBase = html`<bdi class="muted" dir="ltr">(${formatAmount(netAmount, snapshot)})</bdi>`;
    return html`<tr>
      <td>
        ${snapshot.labels.tax} <bdi dir="ltr">${formatPercent(taxPercent, snapshot)}</bdi>
        ${taxRows.length > 1 ? taxBase : null}
      </td>
      ${renderFigureCell(formatAmount(taxAmount, snapshot))}
    </tr>`;
  });
}

export function renderTotalsTable(currency: string, snapshot: InvoiceSnapshot): Html {
  const { labels, totals } = snapshot;
  return html`<table class="totals">
    <tr><td>${labels.subtotal}</td>${renderFigureCell(formatAmount(totals.subtotal, snapshot))}</tr>
    ${renderTaxRows(snapshot)}
    <tr class="total">
      <td>${labels.total} <bdi dir="ltr">(${currency})</bdi></td>
      ${renderFigureCell(formatAmount(totals.total, snapshot))}
    </tr>
  </table>`;
}
