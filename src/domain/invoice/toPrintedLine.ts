import { padAmount } from '../money/padAmount';
import { Decimal } from '../numbers/Decimal';
import type { InvoiceTotals } from './calculateInvoiceTotals';
import type { InvoiceLine } from './Invoice';

export interface PrintedLine extends InvoiceLine {
  total: string;
}

/**
 * Pairs `line` with its total. Quantities and rates lose their trailing zeros, and the unit price
 * is padded to the minor unit but never rounded.
 */
export function toPrintedLine(
  line: InvoiceLine,
  lineIndex: number,
  totals: InvoiceTotals,
): PrintedLine {
  const total = totals.lineTotals[lineIndex];
  if (total === undefined) {
    throw new Error(`totals has no line total at lineIndex ${lineIndex}`);
  }
  return {
    ...line,
    quantity: new Decimal(line.quantity).toFixed(),
    unitPrice: padAmount(line.unitPrice, total),
    taxPercent: new Decimal(line.taxPercent).toFixed(),
    discountPercent: new Decimal(line.discountPercent).toFixed(),
    total,
  };
}
