import { getMinorUnitDigits, isCurrencyCode } from '../money/currencies';
import { Decimal } from '../numbers/Decimal';
import { roundLine, type LineAmounts, type RoundedLine } from './roundLine';

/** Keeps a draft readable, so that the user can choose another currency for it. */
const WITHDRAWN_CURRENCY_DIGITS = 2;

/** Amounts are decimal strings with every minor unit digit. */
export interface InvoiceTotals {
  /** The amount of each line including tax, in line order. */
  lineTotals: string[];
  subtotal: string;
  /** One row for each rate, lowest first. */
  taxRows: { taxPercent: string; netAmount: string; taxAmount: string }[];
  taxAmount: string;
  total: string;
}

function sumLines(lines: RoundedLine[], digitCount: number) {
  const toAmount = (minorUnits: bigint) =>
    new Decimal(`${minorUnits}e-${digitCount}`).toFixed(digitCount);
  const net = lines.reduce((sum, line) => sum + line.netMinorUnits, 0n);
  const gross = lines.reduce((sum, line) => sum + line.grossMinorUnits, 0n);
  return {
    netAmount: toAmount(net),
    taxAmount: toAmount(gross - net),
    grossAmount: toAmount(gross),
  };
}

/**
 * Rounds each line's gross and net amounts once; its tax is their difference. Every total is a sum
 * of those rounded amounts, so the printed figures add up.
 */
export function calculateInvoiceTotals(
  lines: readonly LineAmounts[],
  currency: string,
  { pricesIncludeTax = false }: { pricesIncludeTax?: boolean } = {},
): InvoiceTotals {
  const digitCount = isCurrencyCode(currency)
    ? getMinorUnitDigits(currency)
    : WITHDRAWN_CURRENCY_DIGITS;
  const roundedLines = lines.map((line) => roundLine(line, { digitCount, pricesIncludeTax }));
  const taxRows = [...new Set(roundedLines.map(({ taxPercent }) => taxPercent))]
    .sort((first, second) => new Decimal(first).comparedTo(second))
    .map((taxPercent) => {
      const linesAtRate = roundedLines.filter((line) => line.taxPercent === taxPercent);
      const { netAmount, taxAmount } = sumLines(linesAtRate, digitCount);
      return { taxPercent, netAmount, taxAmount };
    });
  const { netAmount, taxAmount, grossAmount } = sumLines(roundedLines, digitCount);
  return {
    lineTotals: roundedLines.map(({ total }) => total),
    subtotal: netAmount,
    taxRows,
    taxAmount,
    total: grossAmount,
  };
}
