import { Decimal } from '../numbers/Decimal';
import { roundToTenDigits } from '../units/unitRounding';
import { convertFromSi, convertToSi, type QuantityUnitId } from './quantityUnits';

/**
 * Typical linear expansion coefficients near 20 °C, per kelvin, from the sources in
 * docs/engineering.md. A value identifies its material, so each must be unique.
 */
const EXPANSION_COEFFICIENTS = {
  steel: '12e-6',
  stainlessSteel: '17.3e-6',
  castIron: '10.8e-6',
  aluminum: '23.1e-6',
  copper: '16.5e-6',
  brass: '19e-6',
  titanium: '8.6e-6',
  concrete: '9.8e-6',
  glass: '9e-6',
  pvc: '52e-6',
};

/** Fewer than a converted coefficient has, so that its rounding error drops out. */
const MATCH_DIGITS = 8;

export type MaterialId = keyof typeof EXPANSION_COEFFICIENTS;

export const MATERIAL_IDS = Object.keys(EXPANSION_COEFFICIENTS) as MaterialId[];

/** Returns the coefficient of `materialId` in `unitId`, as a decimal string of ten digits. */
export function getMaterialCoefficient(materialId: MaterialId, unitId: QuantityUnitId): string {
  return roundToTenDigits(convertFromSi(new Decimal(EXPANSION_COEFFICIENTS[materialId]), unitId));
}

/** Returns the material whose `getMaterialCoefficient` is `coefficient`. */
export function findMaterialId(
  coefficient: string,
  unitId: QuantityUnitId,
): MaterialId | undefined {
  const siValue = convertToSi(new Decimal(coefficient), unitId).toSignificantDigits(MATCH_DIGITS);
  return MATERIAL_IDS.find((materialId) => siValue.equals(EXPANSION_COEFFICIENTS[materialId]));
}
