import { MINUS_SIGN } from '../numbers/formatNumber';
import type { Formula } from './Formula';
import { getQuantity, type QuantityId } from './quantities';

const OPERAND = /\{(\w+)\}([²³⁴]?)/g;

/** Returns the formula in symbols: "σ = M·c / I". */
export function formatFormula({ outputId, template }: Formula): string {
  const rightSide = template
    .replace(OPERAND, (_match, id: QuantityId, exponent) => getQuantity(id).symbol + exponent)
    .replace(/ × /g, '·')
    .replace(/÷/g, '/');
  return `${getQuantity(outputId).symbol} = ${rightSide}`;
}

/** Returns the right-hand side with values in it: "50 mm × (100 mm)³ ÷ 12". */
export function fillFormula(
  { template }: Formula,
  formatOperand: (quantityId: QuantityId) => string,
): string {
  return template.replace(OPERAND, (_match, quantityId: QuantityId, exponent: string) => {
    const text = formatOperand(quantityId);
    return exponent !== '' || text.startsWith(MINUS_SIGN) ? `(${text})${exponent}` : text;
  });
}
