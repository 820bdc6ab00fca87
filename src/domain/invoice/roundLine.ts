import { Decimal } from '../numbers/Decimal';
import { MAX_LINE_COUNT } from './Invoice';

const MAX_CACHE_SIZE = 4 * MAX_LINE_COUNT;

export interface LineAmounts {
  quantity: string;
  unitPrice: string;
  taxPercent: string;
  discountPercent?: string;
}

export interface RoundedLine {
  /** Has no trailing zeros, so that equal rates are equal strings. */
  taxPercent: string;
  /** The gross amount, with every minor unit digit. */
  total: string;
  netMinorUnits: bigint;
  grossMinorUnits: bigint;
}

interface RoundingOptions {
  /** The number of decimals in the currency's minor unit. */
  digitCount: number;
  pricesIncludeTax: boolean;
}

const cache = new Map<string, RoundedLine>();

function calculateRoundedLine(
  line: LineAmounts,
  { digitCount, pricesIncludeTax }: RoundingOptions,
): RoundedLine {
  const taxPercent = new Decimal(line.taxPercent);
  const taxFactor = taxPercent.plus(100).dividedBy(100);
  const discountFactor = new Decimal(100).minus(line.discountPercent ?? 0).dividedBy(100);
  const amount = discountFactor.times(line.quantity).times(line.unitPrice);
  const gross = (pricesIncludeTax ? amount : amount.times(taxFactor)).toDecimalPlaces(digitCount);
  const net = (pricesIncludeTax ? gross.dividedBy(taxFactor) : amount).toDecimalPlaces(digitCount);
  const total = gross.toFixed(digitCount);
  return {
    taxPercent: taxPercent.toFixed(),
    total,
    netMinorUnits: BigInt(net.toFixed(digitCount).replace('.', '')),
    grossMinorUnits: BigInt(total.replace('.', '')),
  };
}

/**
 * Rounds the gross and net amounts of `line` once each. Results are cached by value, so that a
 * keystroke in a long draft recalculates only the line that it changed.
 */
export function roundLine(line: LineAmounts, options: RoundingOptions): RoundedLine {
  const { quantity, unitPrice, taxPercent, discountPercent } = line;
  const { digitCount, pricesIncludeTax } = options;
  const key = [
    quantity,
    unitPrice,
    taxPercent,
    discountPercent,
    digitCount,
    pricesIncludeTax,
  ].join();
  let roundedLine = cache.get(key);
  if (roundedLine === undefined) {
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    roundedLine = calculateRoundedLine(line, options);
    cache.set(key, roundedLine);
  }
  return roundedLine;
}
