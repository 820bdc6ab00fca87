import { Decimal } from '../numbers/Decimal';
import { getUnit, isUnitId, type UnitId } from './units';

/** A quotient that is left undivided, so that 5/9 stays exact and π cancels. */
export interface Ratio {
  numerator: Decimal;
  denominator: Decimal;
}

/** 36 digits, so that a product with a value and another factor fits `Decimal`'s precision. */
const PI = '3.14159265358979323846264338327950288';
const ONE = new Decimal(1);

const factorCache = new Map<UnitId, Ratio>();

function multiplyRatios(first: Ratio, second: Ratio): Ratio {
  return {
    numerator: first.numerator.times(second.numerator),
    denominator: first.denominator.times(second.denominator),
  };
}

export function divideRatios(dividend: Ratio, { numerator, denominator }: Ratio): Ratio {
  return multiplyRatios(dividend, { numerator: denominator, denominator: numerator });
}

function evaluateTerm(term: string): Ratio {
  if (isUnitId(term)) {
    return getUnitFactor(term);
  }
  return { numerator: new Decimal(term === 'pi' ? PI : term), denominator: ONE };
}

function evaluateDefinition(definition: string): Ratio {
  return definition
    .split(' / ')
    .map((product) => product.split(' ').map(evaluateTerm).reduce(multiplyRatios))
    .reduce(divideRatios);
}

/** Returns the size of the unit in its category's base unit. */
export function getUnitFactor(unitId: UnitId): Ratio {
  const factor = factorCache.get(unitId) ?? evaluateDefinition(getUnit(unitId).definition);
  factorCache.set(unitId, factor);
  return factor;
}
