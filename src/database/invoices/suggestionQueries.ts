import { Q, type Database } from '@nozbe/watermelondb';

import type { InvoiceLine, Party } from '../../domain/invoice/Invoice';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { INVOICE_TABLE, type InvoiceModel } from './InvoiceModel';
import { queryInvoices, queryLines, toInvoiceLine } from './invoiceRecords';

const MAX_SUGGESTION_COUNT = 8;

/** Suggestions are the distinct names among this many of the newest matches. */
const MAX_MATCH_COUNT = 200;

export interface SuggestionRequest {
  /** The text typed so far. */
  text: string;
  /** The invoice being edited, which is left out. */
  invoiceId: string;
}

export interface LineSuggestion extends InvoiceLine {
  /** Those of the line's invoice. They say what `unitPrice` means. */
  currency: string;
  pricesIncludeTax: boolean;
}

function createMatchClauses(text: string): Q.Clause[] {
  const terms = normalizeSearchText(text).split(' ');
  return [
    Q.where('search_text', Q.notEq('')),
    ...terms.map((term) => Q.where('search_text', Q.includes(term))),
    Q.take(MAX_MATCH_COUNT),
  ];
}

function takeDistinct<Row extends { searchText: string }>(records: Row[]): Row[] {
  const searchTexts = records.map(({ searchText }) => searchText);
  return records
    .filter(({ searchText }, index) => searchTexts.indexOf(searchText) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns earlier clients whose name matches, each with its most recent details. */
export async function listClientSuggestions(
  database: Database,
  { text, invoiceId }: SuggestionRequest,
): Promise<Party[]> {
  const records = await queryInvoices(
    database,
    Q.where('id', Q.notEq(invoiceId)),
    Q.sortBy('updated_at', Q.desc),
    ...createMatchClauses(text),
  ).fetch();
  return takeDistinct(records).map(({ clientName, clientAddress, clientTaxNumber }) => ({
    name: clientName,
    address: clientAddress,
    taxNumber: clientTaxNumber,
  }));
}

/** Returns earlier lines whose description matches, each with its most recent price. */
export async function listLineSuggestions(
  database: Database,
  { text, invoiceId }: SuggestionRequest,
): Promise<LineSuggestion[]> {
  const matches = await queryLines(
    database,
    Q.where('invoice_id', Q.notEq(invoiceId)),
    Q.sortBy('invoice_created_at', Q.desc),
    ...createMatchClauses(text),
  ).fetch();
  return Promise.all(
    takeDistinct(matches).map(async (lineRecord) => {
      const { currency, pricesIncludeTax } = await database
        .get<InvoiceModel>(INVOICE_TABLE)
        .find(lineRecord.invoiceId);
      return { ...toInvoiceLine(lineRecord), currency, pricesIncludeTax };
    }),
  );
}
