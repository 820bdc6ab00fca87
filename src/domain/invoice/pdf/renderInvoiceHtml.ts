import { isRightToLeft } from '../../languages/Language';
import type { PageSize } from '../../report/PageSize';
import { renderPrintDocument } from '../../report/renderPrintDocument';
import { html, type Html } from '../../text/html';
import type { InvoiceContent, Party } from '../Invoice';
import type { InvoiceLabels, InvoiceSnapshot } from '../InvoiceSnapshot';
import { isolateFigures } from './isolateFigures';
import { renderInvoiceStyles } from './renderInvoiceStyles';
import { renderLineTable, renderTotalsTable } from './renderInvoiceTables';

/** An issued invoice, or a draft with a snapshot made for this print. */
interface PrintableInvoice extends InvoiceContent {
  number: string | null;
  snapshot: InvoiceSnapshot;
}

function renderDate(label: string, dateText: string | null): Html | null {
  return dateText === null ? null : html`<div class="date"><h2>${label}</h2>${dateText}</div>`;
}

function renderHeader({ number, snapshot }: PrintableInvoice): Html {
  const { labels } = snapshot;
  const reference =
    number === null
      ? html`<strong class="draft">${labels.draft}</strong>`
      : html`<strong class="reference">${number}</strong>`;
  return html`<header>
    <div><h1>${labels.invoice}</h1>${reference}</div>
    ${renderDate(labels.issueDate, snapshot.issueDateText)}
    ${renderDate(labels.dueDate, snapshot.dueDateText)}
  </header>`;
}

function renderParty(title: string, party: Party, labels: InvoiceLabels): Html | null {
  if (Object.values(party).every((text) => text === '')) {
    return null;
  }
  const taxNumber = html`<p>${labels.taxNumber} <bdi dir="ltr">${party.taxNumber}</bdi></p>`;
  return html`<section>
    <h2>${title}</h2>
    <p class="text"><strong>${isolateFigures(party.name)}</strong></p>
    <p class="text">${isolateFigures(party.address)}</p>
    ${party.taxNumber === '' ? null : taxNumber}
  </section>`;
}

function renderSummary({ currency, pricesIncludeTax, snapshot }: PrintableInvoice): Html {
  const { labels, amountsInWords } = snapshot;
  return html`<div class="summary">
    ${renderTotalsTable(currency, snapshot)}
    ${pricesIncludeTax ? html`<p class="muted end">${labels.pricesIncludeTax}</p>` : null}
    <section class="words">
      <h2>${labels.amountInWords}</h2>
      ${amountsInWords.map(({ language, text }) => html`<p class="text" lang="${language}"><strong>${text}</strong></p>`)}
    </section>
  </div>`;
}

function renderNotes(notes: string, labels: InvoiceLabels): Html | null {
  if (notes === '') {
    return null;
  }
  return html`<section class="notes">
    <h2>${labels.notes}</h2>
    <p class="text">${isolateFigures(notes)}</p>
  </section>`;
}

/** Returns the page to print. It reads no setting or data table: only `invoice` and `pageSize`. */
export function renderInvoiceHtml(invoice: PrintableInvoice, pageSize: PageSize): string {
  const { seller, client, snapshot, wordsLanguage: language } = invoice;
  const { labels } = snapshot;
  const reference = invoice.number ?? labels.draft;
  const styles = renderInvoiceStyles({
    sellerName: seller.name,
    reference,
    isRightToLeft: isRightToLeft(language),
  });
  const body = html`${renderHeader(invoice)}
    <div class="parties">
      ${renderParty(labels.seller, seller, labels)}
      ${renderParty(labels.client, client, labels)}
    </div>
    ${renderLineTable(invoice.lines, snapshot)}
    ${renderSummary(invoice)}
    ${renderNotes(invoice.notes, labels)}`;
  return renderPrintDocument({ title: reference, language, pageSize, styles, body });
}
