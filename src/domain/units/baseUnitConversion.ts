import type { Decimal } from '../numbers/Decimal';
import { getUnitFactor } from './getUnitFactor';
import { getUnit, type UnitId } from './units';

interface BaseUnitOptions {
  /** Converts a temperature difference, to which the scale's offset does not apply. */
  isDifference?: boolean;
}

function getOffset(unitId: UnitId, { isDifference = false }: BaseUnitOptions): string {
  const { offset = '0', isReciprocal } = getUnit(unitId);
  if (isReciprocal) {
    throw new Error(`unitId "${unitId}" is a reciprocal unit; use convertUnit`);
  }
  return isDifference ? '0' : offset;
}

/** Returns `value`, which is in `unitId`, in the coherent SI unit of its category, unrounded. */
export function convertToBaseUnit(
  value: Decimal,
  unitId: UnitId,
  options: BaseUnitOptions = {},
): Decimal {
  const { numerator, denominator } = getUnitFactor(unitId);
  return value.plus(getOffset(unitId, options)).times(numerator).dividedBy(denominator);
}

/** The inverse of `convertToBaseUnit`. */
export function convertFromBaseUnit(
  baseValue: Decimal,
  unitId: UnitId,
  options: BaseUnitOptions = {},
): Decimal {
  const { numerator, denominator } = getUnitFactor(unitId);
  return baseValue.times(denominator).dividedBy(numerator).minus(getOffset(unitId, options));
}
