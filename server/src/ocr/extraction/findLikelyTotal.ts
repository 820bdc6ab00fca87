import { Decimal } from '../../../../src/domain/numbers/Decimal';
import { getMedian } from '../statistics';
import type { LabelKind } from './classifyLabel';
import type { PrintedNumber } from './readPrintedNumbers';

const LABEL_SCORES: Record<LabelKind, number> = {
  finalTotal: 6,
  total: 5,
  payment: 0,
  unknown: 0,
  component: -1,
  deduction: -1,
};
const CHANGE_SCORE = 4;
const SUM_SCORE = 2;
const SUBTOTAL_SCORE = -2;
const PAID_SCORE = 1;
const LARGE_PRINT_SCORE = 1;
const BARE_INTEGER_SCORE = -3;
const MIN_LARGE_PRINT_RATIO = 1.4;

function getSignedValue({ value, label }: PrintedNumber): string {
  return label === 'deduction' ? `-${value}` : value;
}

/**
 * Scores values by the arithmetic of the last numbers of consecutive rows, which works in any
 * language: subtotal ± adjustments = total, and cash − total = change.
 */
function createArithmeticScorer(numbers: PrintedNumber[]): (value: string) => number {
  const amounts = numbers.filter(
    (number, index) => number.rowIndex !== numbers[index + 1]?.rowIndex,
  );
  const sums = new Set<string>();
  const subtotals = new Set<string>();
  const paidInCash = new Set<string>();

  for (const [index, first] of amounts.entries()) {
    const [second, third, fourth] = amounts.slice(index + 1, index + 4);
    if (second === undefined || third === undefined) {
      break;
    }
    const sum = Decimal.add(first.value, getSignedValue(second));
    if (Decimal.sub(second.value, first.value).equals(third.value)) {
      paidInCash.add(first.value);
    } else if (sum.equals(third.value)) {
      subtotals.add(first.value);
      sums.add(third.value);
    } else if (fourth !== undefined && sum.plus(getSignedValue(third)).equals(fourth.value)) {
      subtotals.add(first.value);
      sums.add(fourth.value);
    }
  }
  return (value) =>
    (paidInCash.has(value) ? CHANGE_SCORE : 0) +
    (sums.has(value) ? SUM_SCORE : 0) +
    (subtotals.has(value) ? SUBTOTAL_SCORE : 0);
}

/** Returns the value that is most likely the amount to pay. Equal scores favour the larger one. */
export function findLikelyTotal(numbers: PrintedNumber[]): string | undefined {
  const candidates = numbers.filter(
    ({ kind, value }) => kind !== 'percentage' && /[1-9]/.test(value),
  );
  const getArithmeticScore = createArithmeticScorer(candidates);
  const usualHeight = getMedian(numbers.map(({ height }) => height));
  const isPaid = (number: PrintedNumber) =>
    numbers.some(
      (other) => other !== number && other.label === 'payment' && other.value === number.value,
    );

  const getScore = (number: PrintedNumber) =>
    LABEL_SCORES[number.label] +
    getArithmeticScore(number.value) +
    (isPaid(number) ? PAID_SCORE : 0) +
    (number.height >= MIN_LARGE_PRINT_RATIO * usualHeight ? LARGE_PRINT_SCORE : 0) +
    (number.kind === 'integer' ? BARE_INTEGER_SCORE : 0);

  const [best] = candidates
    .map((number) => ({ value: number.value, score: getScore(number) }))
    .sort(
      (first, second) =>
        second.score - first.score || new Decimal(second.value).comparedTo(first.value),
    );
  return best?.value;
}
