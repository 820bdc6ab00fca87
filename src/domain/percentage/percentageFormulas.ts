import { roundMoney, toMoneyString } from '../money/roundMoney';
import { Decimal } from '../numbers/Decimal';
import { roundQuotient, type RoundedQuotient } from '../numbers/roundQuotient';
import type { Result } from '../Result';
import type { PercentOperation } from './PercentageQuestion';

const PERCENT_SIGNIFICANT_DIGITS = 10;
const MAX_DISCOUNT_PERCENT = 100;

export interface Difference {
  direction: 'increase' | 'decrease' | 'unchanged';
  /** Never negative. */
  magnitude: string;
}

function describeDifference(difference: Decimal): Difference {
  const magnitude = difference.abs().toFixed();
  if (difference.isZero()) {
    return { direction: 'unchanged', magnitude };
  }
  return { direction: difference.isNegative() ? 'decrease' : 'increase', magnitude };
}

/** Returns `percent`% of `base`, exactly. */
export function calculatePercentOf(percent: string, base: string): string {
  return new Decimal(base).times(percent).dividedBy(100).toFixed();
}

/** Returns `part` as a percentage of `base`. */
export function calculateWhatPercent(
  part: string,
  base: string,
): Result<RoundedQuotient, 'zeroBase'> {
  const divisor = new Decimal(base);
  if (divisor.isZero()) {
    return { status: 'error', code: 'zeroBase' };
  }
  const dividend = new Decimal(part).times(100);
  return { status: 'ok', value: roundQuotient(dividend, divisor, PERCENT_SIGNIFICANT_DIGITS) };
}

/**
 * `percent` is (newValue − base) ÷ base × 100, and `difference` follows newValue − base. From a
 * negative `base`, an increase therefore has a negative `percent`.
 */
export function calculatePercentChange(
  base: string,
  newValue: string,
): Result<{ percent: RoundedQuotient; difference: Difference }, 'zeroBase'> {
  const difference = new Decimal(newValue).minus(base);
  const percent = calculateWhatPercent(difference.toFixed(), base);
  if (percent.status === 'error') {
    return percent;
  }
  return {
    status: 'ok',
    value: { percent: percent.value, difference: describeDifference(difference) },
  };
}

/** Rounds the savings to the minor unit of `currency`, so that both amounts add up to `price`. */
export function calculateDiscount(
  price: string,
  percent: string,
  currency: string,
): Result<{ finalPrice: string; savings: string }, 'discountTooHigh'> {
  if (new Decimal(percent).greaterThan(MAX_DISCOUNT_PERCENT)) {
    return { status: 'error', code: 'discountTooHigh' };
  }
  const savings = toMoneyString(calculatePercentOf(percent, price), currency);
  const finalPrice = toMoneyString(roundMoney(price, currency).minus(savings), currency);
  return { status: 'ok', value: { finalPrice, savings } };
}

/** Adds `percent`% of `base` to `base`, or subtracts it, exactly. */
export function applyPercent(
  base: string,
  percent: string,
  operation: PercentOperation,
): { newValue: string; difference: Difference } {
  const part = new Decimal(calculatePercentOf(percent, base));
  const difference = operation === 'add' ? part : part.negated();
  return { newValue: difference.plus(base).toFixed(), difference: describeDifference(difference) };
}
