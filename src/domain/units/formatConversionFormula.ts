import type { Decimal } from '../numbers/Decimal';
import { formatNumber } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/NumberFormat';
import { getConversionFormula } from './getConversionFormula';
import type { UnitPair } from './UnitPair';

/** Enough for the formula, as shown, to reproduce a ten-digit result. */
const FACTOR_DIGIT_COUNT = 15;

/** Returns the arithmetic that converts `value`, such as "(72 − 32) ÷ 1.8". */
export function formatConversionFormula(
  value: string,
  { fromUnitId, toUnitId }: UnitPair,
  numberFormat: NumberFormat,
): string {
  const { numerator, denominator, addend, isReciprocal } = getConversionFormula(
    fromUnitId,
    toUnitId,
  );
  const multiplier = numerator.dividedBy(denominator).toSignificantDigits(FACTOR_DIGIT_COUNT);
  const divisor = denominator.dividedBy(numerator);
  const operand = formatNumber(value, numberFormat);
  const formatTerm = (term: Decimal) => formatNumber(term.toString(), numberFormat);
  const formatOffset = (offset: Decimal) =>
    offset.isZero() ? '' : ` ${offset.isNegative() ? '−' : '+'} ${formatTerm(offset.abs())}`;

  if (isReciprocal) {
    return `${formatTerm(multiplier)} ÷ ${operand}`;
  }
  // An exact divisor (÷ 0.3048) is preferred to a rounded multiplier (× 3.28083989501312).
  if (divisor.precision() < multiplier.precision()) {
    const offset = formatOffset(addend.dividedBy(numerator));
    return `${offset === '' ? operand : `(${operand}${offset})`} ÷ ${formatTerm(divisor)}`;
  }
  const offset = formatOffset(addend.dividedBy(denominator));
  const isShiftOnly = multiplier.equals(1) && offset !== '';
  return isShiftOnly ? operand + offset : `${operand} × ${formatTerm(multiplier)}${offset}`;
}
