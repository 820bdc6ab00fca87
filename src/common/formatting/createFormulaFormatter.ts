import { formatNumber } from '../../domain/numbers/formatNumber';
import type { Formatters } from './createFormatters';

const NEGATIVE_RIGHT_OPERAND = /([+−×÷] )(−[\d.,]+%?)/g;

type FormulaFormatter = (literals: TemplateStringsArray, ...values: string[]) => string;

/**
 * Returns a template tag for a formula. It formats each interpolated decimal string, and brackets a
 * negative one that follows an operator.
 */
export function createFormulaFormatter({ formatMath, numberFormat }: Formatters): FormulaFormatter {
  return (literals, ...values) => {
    const numbers = values.map((value) => formatNumber(value, numberFormat));
    const formula = literals.map((literal, index) => literal + (numbers[index] ?? '')).join('');
    return formatMath(formula.replace(NEGATIVE_RIGHT_OPERAND, '$1($2)'));
  };
}
