import { calculateInvoiceTotals } from '../../domain/invoice/calculateInvoiceTotals';
import type { Invoice, InvoiceLine } from '../../domain/invoice/Invoice';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import type { WriteBatch } from '../writeAtomically';
import { InvoiceLineModel } from './InvoiceLineModel';
import { InvoiceModel } from './InvoiceModel';
import type { InvoiceRecords } from './invoiceRecords';

const LINE_KEYS = [
  'description',
  'quantity',
  'unitPrice',
  'taxPercent',
  'discountPercent',
] as const;

function toInvoiceFields({ id: _id, seller, client, lines, snapshot, ...fields }: Invoice) {
  const totals = snapshot?.totals ?? calculateInvoiceTotals(lines, fields.currency, fields);
  return {
    ...fields,
    sellerName: seller.name,
    sellerAddress: seller.address,
    sellerTaxNumber: seller.taxNumber,
    clientName: client.name,
    clientAddress: client.address,
    clientTaxNumber: client.taxNumber,
    total: totals.total,
    searchText: normalizeSearchText(client.name),
    sortKey: [fields.issueDate, new Date(fields.updatedAt).toISOString(), fields.number].join(' '),
    snapshotJson: snapshot === null ? null : JSON.stringify(snapshot),
  };
}

function toLineFields(invoice: Invoice, { id: _id, ...fields }: InvoiceLine, lineIndex: number) {
  return {
    ...fields,
    lineIndex,
    invoiceId: invoice.id,
    invoiceCreatedAt: invoice.createdAt,
    searchText: normalizeSearchText(fields.description),
  };
}

function writeLineRecords(batch: WriteBatch, invoice: Invoice, lineRecords: InvoiceLineModel[]) {
  const unmatchedRecords = new Map(lineRecords.map((record) => [record.id, record]));
  invoice.lines.forEach((line, lineIndex) => {
    const record = unmatchedRecords.get(line.id);
    unmatchedRecords.delete(line.id);
    if (record === undefined) {
      batch.create(InvoiceLineModel, { id: line.id, ...toLineFields(invoice, line, lineIndex) });
    } else if (
      record.lineIndex !== lineIndex ||
      LINE_KEYS.some((key) => record[key] !== line[key])
    ) {
      batch.update(record, toLineFields(invoice, line, lineIndex));
    }
  });
  unmatchedRecords.forEach((record) => batch.destroy(record));
}

export function createInvoiceRecords(batch: WriteBatch, invoice: Invoice): void {
  batch.create(InvoiceModel, { id: invoice.id, ...toInvoiceFields(invoice) });
  writeLineRecords(batch, invoice, []);
}

/** Makes the stored records equal to `invoice`. Unchanged lines are not written. */
export function updateInvoiceRecords(
  batch: WriteBatch,
  { record, lineRecords }: InvoiceRecords,
  invoice: Invoice,
): void {
  batch.update(record, toInvoiceFields(invoice));
  writeLineRecords(batch, invoice, lineRecords);
}
