import { Decimal } from '../numbers/Decimal';
import type { Result } from '../Result';
import { getConversionFormula } from './getConversionFormula';
import { roundToTenDigits } from './unitRounding';
import { getUnit, type UnitId } from './units';

export type UnitErrorCode = 'belowAbsoluteZero' | 'reciprocalOfZero';

/** The only inexact step truncates, so that rounding its result equals rounding the exact value. */
const TruncatingDecimal = Decimal.clone({ precision: 21, rounding: Decimal.ROUND_DOWN });

function isBelowAbsoluteZero(value: Decimal, unitId: UnitId): boolean {
  const { category, offset = '0' } = getUnit(unitId);
  return category === 'temperature' && value.plus(offset).lessThan(0);
}

/** Returns the first 21 significant digits of the exact result, for the caller to round. */
export function convertUnitUnrounded(
  value: Decimal,
  fromUnitId: UnitId,
  toUnitId: UnitId,
): Result<Decimal, UnitErrorCode> {
  const formula = getConversionFormula(fromUnitId, toUnitId);
  if (isBelowAbsoluteZero(value, fromUnitId)) {
    return { status: 'error', code: 'belowAbsoluteZero' };
  }
  if (formula.isReciprocal && value.isZero()) {
    return { status: 'error', code: 'reciprocalOfZero' };
  }
  const { numerator, denominator, addend } = formula;
  const quotient = formula.isReciprocal
    ? TruncatingDecimal.div(numerator, denominator.times(value))
    : TruncatingDecimal.div(numerator.times(value).plus(addend), denominator);
  return { status: 'ok', value: new Decimal(quotient) };
}

/** Converts a decimal string between two units of one category, to ten significant digits. */
export function convertUnit(
  value: string,
  fromUnitId: UnitId,
  toUnitId: UnitId,
): Result<string, UnitErrorCode> {
  const result = convertUnitUnrounded(new Decimal(value), fromUnitId, toUnitId);
  return result.status === 'ok' ? { status: 'ok', value: roundToTenDigits(result.value) } : result;
}
