import { getMinorUnitDigits } from '../money/currencies';
import { Decimal } from '../numbers/Decimal';
import { calculateInvoiceTotals } from './calculateInvoiceTotals';
import type { LineAmounts } from './roundLine';

/**
 * Converts the unit price of `line` to one that includes tax, with the fewest decimals that leave
 * the line total unchanged.
 */
export function calculatePriceWithTax(line: LineAmounts, currency: string): string {
  const expectedTotal = calculateInvoiceTotals([line], currency).total;
  const exactPrice = new Decimal(line.taxPercent).plus(100).dividedBy(100).times(line.unitPrice);
  const exactDigitCount = exactPrice.decimalPlaces();
  for (
    let digitCount = getMinorUnitDigits(currency);
    digitCount < exactDigitCount;
    digitCount += 1
  ) {
    const unitPrice = exactPrice.toFixed(digitCount);
    const { total } = calculateInvoiceTotals([{ ...line, unitPrice }], currency, {
      pricesIncludeTax: true,
    });
    if (total === expectedTotal) {
      return unitPrice;
    }
  }
  return exactPrice.toFixed();
}
