import { toMoneyString } from '../money/roundMoney';
import { Decimal } from '../numbers/Decimal';
import { METALS, type Metal, type WeightUnit, type ZakatInputs } from './ZakatInputs';

export const PURE_KARATS = '24';

/** Exact by definition: a troy ounce is 480 grains of 64.79891 mg, and a tola is 180. */
export const GRAMS_PER_UNIT: Record<WeightUnit, string> = {
  gram: '1',
  tola: '11.6638038',
  troyOunce: '31.1034768',
};

const NISAB_GRAMS: Record<Metal, string> = { gold: '85', silver: '595' };

export interface MetalQuantity {
  metal: Metal;
  weight: string;
  unit: WeightUnit;
  karats: string;
}

export function getNisabQuantity(metal: Metal): MetalQuantity {
  return { metal, weight: NISAB_GRAMS[metal], unit: 'gram', karats: PURE_KARATS };
}

export function getHeldQuantity(metal: Metal, inputs: ZakatInputs): MetalQuantity {
  return {
    metal,
    weight: inputs[`${metal}Weight`],
    unit: inputs.weightUnit,
    karats: metal === 'gold' ? inputs.goldKarats : PURE_KARATS,
  };
}

export function listHeldMetals(inputs: ZakatInputs): Metal[] {
  return METALS.filter((metal) => new Decimal(inputs[`${metal}Weight`]).greaterThan(0));
}

/** Divides once, so that a repeating quotient such as 22 ÷ 24 cannot move a rounding tie. */
export function calculateMetalValue(
  { metal, weight, unit, karats }: MetalQuantity,
  { prices, priceUnit, currency }: ZakatInputs,
): string {
  const dividend = new Decimal(weight)
    .times(GRAMS_PER_UNIT[unit])
    .times(karats)
    .times(prices[metal]);
  const divisor = new Decimal(GRAMS_PER_UNIT[priceUnit]).times(PURE_KARATS);
  return toMoneyString(dividend.dividedBy(divisor), currency);
}
