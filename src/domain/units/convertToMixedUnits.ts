import type { Decimal } from '../numbers/Decimal';
import { convertUnitUnrounded } from './convertUnit';
import type { UnitId } from './units';

export interface Quantity {
  value: string;
  unitId: UnitId;
}

const MIXED_UNITS: { majorUnitId: UnitId; minorUnitId: UnitId; minorPerMajor: number }[] = [
  { majorUnitId: 'foot', minorUnitId: 'inch', minorPerMajor: 12 },
  { majorUnitId: 'pound', minorUnitId: 'ounce', minorPerMajor: 16 },
  { majorUnitId: 'stone', minorUnitId: 'pound', minorPerMajor: 14 },
];
const MINOR_DECIMAL_COUNT = 2;

/** A larger total would show more than ten significant digits. */
const MAX_MINOR_TOTAL = 1e8;

/**
 * Returns `value` as a pair such as 5 ft 10.87 in, whose sign is on the first part. Returns
 * undefined when `toUnitId` belongs to no pair or the value is less than one major unit.
 */
export function convertToMixedUnits(
  value: Decimal,
  fromUnitId: UnitId,
  toUnitId: UnitId,
): [Quantity, Quantity] | undefined {
  const mixedUnit = MIXED_UNITS.find(
    ({ majorUnitId, minorUnitId }) => toUnitId === majorUnitId || toUnitId === minorUnitId,
  );
  if (mixedUnit === undefined) {
    return undefined;
  }
  const { majorUnitId, minorUnitId, minorPerMajor } = mixedUnit;
  const result = convertUnitUnrounded(value, fromUnitId, minorUnitId);
  if (result.status === 'error') {
    return undefined;
  }
  // Rounding the total first carries 5 ft 11.999 in over to 6 ft 0 in.
  const minorTotal = result.value.toDecimalPlaces(MINOR_DECIMAL_COUNT);
  if (minorTotal.abs().lessThan(minorPerMajor) || minorTotal.abs().greaterThan(MAX_MINOR_TOTAL)) {
    return undefined;
  }
  return [
    { value: minorTotal.dividedToIntegerBy(minorPerMajor).toFixed(), unitId: majorUnitId },
    { value: minorTotal.abs().modulo(minorPerMajor).toFixed(), unitId: minorUnitId },
  ];
}
