import { Q, type Database, type Query } from '@nozbe/watermelondb';

import type { Invoice, InvoiceLine, InvoiceSummary } from '../../domain/invoice/Invoice';
import { InvoiceLineModel } from './InvoiceLineModel';
import { INVOICE_TABLE, type InvoiceModel } from './InvoiceModel';

export interface InvoiceRecords {
  record: InvoiceModel;
  /** In line order. */
  lineRecords: InvoiceLineModel[];
}

export function queryInvoices(database: Database, ...clauses: Q.Clause[]): Query<InvoiceModel> {
  return database.get<InvoiceModel>(INVOICE_TABLE).query(...clauses);
}

export function queryLines(database: Database, ...clauses: Q.Clause[]): Query<InvoiceLineModel> {
  return database.get<InvoiceLineModel>(InvoiceLineModel.table).query(...clauses);
}

export async function findInvoiceRecords(
  database: Database,
  invoiceId: string,
): Promise<InvoiceRecords | null> {
  const [[record], lineRecords] = await Promise.all([
    queryInvoices(database, Q.where('id', invoiceId)).fetch(),
    queryLines(database, Q.where('invoice_id', invoiceId), Q.sortBy('line_index')).fetch(),
  ]);
  return record === undefined ? null : { record, lineRecords };
}

export function toInvoiceLine(record: InvoiceLineModel): InvoiceLine {
  const { id, description, quantity, unitPrice, taxPercent, discountPercent } = record;
  return { id, description, quantity, unitPrice, taxPercent, discountPercent };
}

export function toInvoice({ record, lineRecords }: InvoiceRecords): Invoice {
  const fields = {
    id: record.id,
    seller: {
      name: record.sellerName,
      address: record.sellerAddress,
      taxNumber: record.sellerTaxNumber,
    },
    client: {
      name: record.clientName,
      address: record.clientAddress,
      taxNumber: record.clientTaxNumber,
    },
    lines: lineRecords.map(toInvoiceLine),
    currency: record.currency,
    pricesIncludeTax: record.pricesIncludeTax,
    wordsLanguage: record.wordsLanguage,
    secondWordsLanguage: record.secondWordsLanguage,
    issueDate: record.issueDate,
    dueDate: record.dueDate,
    notes: record.notes,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
  const { number, snapshotJson } = record;
  if (number === null || snapshotJson === null) {
    return { ...fields, status: 'draft', number: null, snapshot: null };
  }
  return { ...fields, status: 'issued', number, snapshot: JSON.parse(snapshotJson) };
}

export function toInvoiceSummary(record: InvoiceModel): InvoiceSummary {
  const { id, status, number, clientName, currency, total, issueDate, updatedAt } = record;
  return { id, status, number, clientName, currency, total, issueDate, updatedAt };
}
