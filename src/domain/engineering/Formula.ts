import { Decimal } from '../numbers/Decimal';
import { convertToBaseUnit } from '../units/baseUnitConversion';
import { QUANTITY_IDS, type QuantityId } from './quantities';

/** Taken from the unit tables, so that it cancels exactly against the π in rad/s. */
export const PI = convertToBaseUnit(new Decimal(180), 'degree');

export interface QuantityError {
  quantityId: QuantityId;
  code:
    | 'notPositive'
    | 'zeroUnsolvable'
    | 'above100Percent'
    | 'boreTooLarge'
    | 'sectionTooWeak'
    | 'signMismatch'
    | 'lengthVanishes'
    | 'oeeUnreachable'
    | 'downtimeTooLong'
    | 'tooManyGoodParts'
    | 'cycleTimeTooLong'
    | 'breaksTooLong'
    | 'notEnoughTime';
}

/** Values in coherent SI units. Only the quantities that a formula names are present. */
export type SiValues = Record<QuantityId, Decimal>;

export interface Formula {
  outputId: QuantityId;
  operandIds: QuantityId[];
  /** The right-hand side as shown, with each operand as "{quantityId}". */
  template: string;
  calculate: (values: SiValues) => Decimal;
  /** Explains an output outside its range that no zero operand accounts for. */
  rangeError?: QuantityError;
}

export function defineFormula(
  outputId: QuantityId,
  template: string,
  calculate: Formula['calculate'],
  rangeError?: QuantityError,
): Formula {
  const operandIds = QUANTITY_IDS.filter((quantityId) => template.includes(`{${quantityId}}`));
  return { outputId, operandIds, template, calculate, rangeError };
}
