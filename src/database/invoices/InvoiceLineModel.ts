import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export const invoiceLineTable = tableSchema({
  name: 'invoice_lines',
  columns: [
    { name: 'invoice_id', type: 'string', isIndexed: true },
    { name: 'line_index', type: 'number' },
    { name: 'description', type: 'string' },
    { name: 'quantity', type: 'string' },
    { name: 'unit_price', type: 'string' },
    { name: 'tax_percent', type: 'string' },
    { name: 'discount_percent', type: 'string' },
    { name: 'search_text', type: 'string' },
    { name: 'invoice_created_at', type: 'number', isIndexed: true },
  ],
});

export class InvoiceLineModel extends Model {
  static override table = invoiceLineTable.name;

  @field('invoice_id') invoiceId!: string;
  @field('line_index') lineIndex!: number;
  @field('description') description!: string;
  @field('quantity') quantity!: string;
  @field('unit_price') unitPrice!: string;
  @field('tax_percent') taxPercent!: string;
  @field('discount_percent') discountPercent!: string;
  /** The description, folded by `normalizeSearchText`. */
  @field('search_text') searchText!: string;
  /** Orders item suggestions without a join. */
  @field('invoice_created_at') invoiceCreatedAt!: number;
}
