import { Decimal } from '../numbers/Decimal';
import { convertToMixedUnits, type Quantity } from './convertToMixedUnits';
import { convertUnitUnrounded } from './convertUnit';
import { roundToSixDigits } from './unitRounding';
import { getUnit, listUnitIds, type UnitId } from './units';

export interface Conversion {
  unroundedValue: Decimal;
  sixDigitValue: string;
  mixedQuantities?: Quantity[];
}

/** A unit in which the value has no equivalent is absent. */
export type Conversions = Partial<Record<UnitId, Conversion>>;

/** Converts a decimal string to every unit in the category of `fromUnitId`. */
export function convertToCategory(value: string, fromUnitId: UnitId): Conversions {
  const decimalValue = new Decimal(value);
  const conversions: Conversions = {};
  for (const toUnitId of listUnitIds(getUnit(fromUnitId).category)) {
    const result = convertUnitUnrounded(decimalValue, fromUnitId, toUnitId);
    if (result.status === 'ok') {
      conversions[toUnitId] = {
        unroundedValue: result.value,
        sixDigitValue: roundToSixDigits(result.value),
        mixedQuantities: convertToMixedUnits(decimalValue, fromUnitId, toUnitId),
      };
    }
  }
  return conversions;
}
