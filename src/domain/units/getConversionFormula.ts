import type { Decimal } from '../numbers/Decimal';
import { divideRatios, getUnitFactor, type Ratio } from './getUnitFactor';
import { getUnit, type UnitId } from './units';

/** result = (value × numerator + addend) ÷ denominator, with every term exact. */
export interface ConversionFormula extends Ratio {
  addend: Decimal;
  /** The formula is result = numerator ÷ (denominator × value) instead. */
  isReciprocal: boolean;
}

const formulaCache = new Map<string, ConversionFormula>();

function createFormula(fromUnitId: UnitId, toUnitId: UnitId): ConversionFormula {
  const fromUnit = getUnit(fromUnitId);
  const toUnit = getUnit(toUnitId);
  if (fromUnit.category !== toUnit.category) {
    throw new Error(`fromUnitId "${fromUnitId}" and toUnitId "${toUnitId}" differ in category`);
  }
  const { numerator, denominator } = toUnit.isReciprocal
    ? divideRatios(getUnitFactor(toUnitId), getUnitFactor(fromUnitId))
    : divideRatios(getUnitFactor(fromUnitId), getUnitFactor(toUnitId));
  return {
    numerator,
    denominator,
    addend: numerator.times(fromUnit.offset ?? 0).minus(denominator.times(toUnit.offset ?? 0)),
    isReciprocal: fromUnit.isReciprocal !== toUnit.isReciprocal,
  };
}

export function getConversionFormula(fromUnitId: UnitId, toUnitId: UnitId): ConversionFormula {
  const cacheKey = `${fromUnitId} ${toUnitId}`;
  const formula = formulaCache.get(cacheKey) ?? createFormula(fromUnitId, toUnitId);
  formulaCache.set(cacheKey, formula);
  return formula;
}
