import { type } from 'arktype';

import { MAX_LINE_COUNT } from '../invoice/Invoice';
import { INVOICE_NUMBER_PATTERN } from '../invoice/invoiceNumbers';
import { wordsLanguageSchema } from '../schemas';
import {
  currencyCodeSchema,
  isoDateSchema,
  numberFormatSchema,
  recordIdSchema,
  timestampSchema,
} from './fieldSchemas';

const amountSchema = type(/^-?\d{1,40}(?:\.\d+)?$/);
const unsignedSchema = type(/^\d{1,40}(?:\.\d+)?$/);

const partySchema = type({ '+': 'reject', name: 'string', address: 'string', taxNumber: 'string' });

const lineSchema = type({
  '+': 'reject',
  id: recordIdSchema,
  description: 'string',
  quantity: unsignedSchema,
  unitPrice: amountSchema,
  taxPercent: unsignedSchema,
  discountPercent: unsignedSchema,
});

const labelsSchema = type({
  invoice: 'string',
  draft: 'string',
  issueDate: 'string',
  dueDate: 'string',
  seller: 'string',
  client: 'string',
  taxNumber: 'string',
  description: 'string',
  quantity: 'string',
  unitPrice: 'string',
  discount: 'string',
  tax: 'string',
  total: 'string',
  subtotal: 'string',
  pricesIncludeTax: 'string',
  amountInWords: 'string',
  notes: 'string',
});

const snapshotSchema = type({
  totals: {
    lineTotals: amountSchema.array(),
    subtotal: amountSchema,
    taxRows: type({
      taxPercent: unsignedSchema,
      netAmount: amountSchema,
      taxAmount: amountSchema,
    }).array(),
    taxAmount: amountSchema,
    total: amountSchema,
  },
  amountsInWords: type({ language: wordsLanguageSchema, text: 'string' }).array(),
  numberFormat: numberFormatSchema,
  moneyPattern: /^\D*0\D*$/,
  issueDateText: 'string',
  dueDateText: 'string | null',
  labels: labelsSchema,
});

const draftSchema = type({
  '+': 'reject',
  id: recordIdSchema,
  status: "'draft'",
  number: 'null',
  snapshot: 'null',
  seller: partySchema,
  client: partySchema,
  lines: lineSchema.array().atMostLength(MAX_LINE_COUNT),
  currency: currencyCodeSchema,
  pricesIncludeTax: 'boolean',
  wordsLanguage: wordsLanguageSchema,
  secondWordsLanguage: wordsLanguageSchema.or('null'),
  issueDate: isoDateSchema,
  dueDate: isoDateSchema.or('null'),
  notes: 'string',
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const issuedInvoiceSchema = draftSchema.merge({
  '+': 'reject',
  status: "'issued'",
  number: INVOICE_NUMBER_PATTERN,
  snapshot: snapshotSchema,
});

export const invoiceSchema = draftSchema.or(issuedInvoiceSchema);
