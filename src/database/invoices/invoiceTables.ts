import type { Model, TableSchema } from '@nozbe/watermelondb';

import { InvoiceLineModel, invoiceLineTable } from './InvoiceLineModel';
import { InvoiceModel, invoiceTable } from './InvoiceModel';

export const INVOICE_TABLES: TableSchema[] = [invoiceTable, invoiceLineTable];
export const INVOICE_MODELS: (typeof Model)[] = [InvoiceModel, InvoiceLineModel];
