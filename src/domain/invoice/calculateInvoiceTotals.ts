import { getMinorUnitDigits, isCurrencyCode } from '../money/currencies';
import { Decimal } from '../numbers/Decimal';

/** Keeps a draft readable, so that the user can choose another currency for it. */
const WITHDRAWN_CURRENCY_DIGITS = 2;

export interface LineAmounts {
  quantity: string;
  unitPrice: string;
  taxPercent: string;
  discountPercent?: string;
}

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

interface RoundedLine {
  taxPercent: string;
  net: Decimal;
  gross: Decimal;
}

function roundLine(line: LineAmounts, digitCount: number, pricesIncludeTax: boolean): RoundedLine {
  const taxPercent = new Decimal(line.taxPercent);
  const taxFactor = taxPercent.plus(100).dividedBy(100);
  const discountFactor = new Decimal(100).minus(line.discountPercent ?? 0).dividedBy(100);
  const amount = discountFactor.times(line.quantity).times(line.unitPrice);
  const gross = (pricesIncludeTax ? amount : amount.times(taxFactor)).toDecimalPlaces(digitCount);
  const net = (pricesIncludeTax ? gross.dividedBy(taxFactor) : amount).toDecimalPlaces(digitCount);
  return { taxPercent: taxPercent.toFixed(), net, gross };
}

function sumLines(lines: RoundedLine[], digitCount: number) {
  const net = lines.reduce((sum, line) => sum.plus(line.net), new Decimal(0));
  const gross = lines.reduce((sum, line) => sum.plus(line.gross), new Decimal(0));
  return {
    netAmount: net.toFixed(digitCount),
    taxAmount: gross.minus(net).toFixed(digitCount),
    grossAmount: gross.toFixed(digitCount),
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
  const roundedLines = lines.map((line) => roundLine(line, digitCount, pricesIncludeTax));
  const taxRows = [...new Set(roundedLines.map(({ taxPercent }) => taxPercent))]
    .sort((first, second) => new Decimal(first).comparedTo(second))
    .map((taxPercent) => {
      const linesAtRate = roundedLines.filter((line) => line.taxPercent === taxPercent);
      const { netAmount, taxAmount } = sumLines(linesAtRate, digitCount);
      return { taxPercent, netAmount, taxAmount };
    });
  const { netAmount, taxAmount, grossAmount } = sumLines(roundedLines, digitCount);
  return {
    lineTotals: roundedLines.map(({ gross }) => gross.toFixed(digitCount)),
    subtotal: netAmount,
    taxRows,
    taxAmount,
    total: grossAmount,
  };
}
