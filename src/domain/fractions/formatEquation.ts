import { formatNumber, MINUS_SIGN } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/NumberFormat';
import type { Equation, Expression, Term } from './Equation';
import { FRACTION_OPERATORS, type FractionParts, type FractionProblem } from './FractionProblem';
import type { Ratio } from './Ratio';
import { readOperand } from './readOperand';

function formatTerm(term: Term, numberFormat: NumberFormat): string {
  if (typeof term === 'bigint') {
    return formatNumber(String(term), numberFormat);
  }
  const formatPart = (part: Expression) =>
    typeof part === 'bigint'
      ? formatTerm(part, numberFormat)
      : `(${formatEquation(part, numberFormat)})`;
  const fractionText = `${formatPart(term.numerator)}/${formatPart(term.denominator)}`;
  return term.whole === undefined ? fractionText : `${formatPart(term.whole)} ${fractionText}`;
}

/** Writes `equation` on one line, with brackets around a negative right operand. */
export function formatEquation(equation: Equation, numberFormat: NumberFormat): string {
  const texts = equation.map((token, index) => {
    if (typeof token === 'string') {
      return token;
    }
    const text = formatTerm(token, numberFormat);
    const isRightOperand = index > 0 && equation[index - 1] !== '=';
    return isRightOperand && text.startsWith(MINUS_SIGN) ? `(${text})` : text;
  });
  return texts.join(' ');
}

function readValidOperand(parts: FractionParts): Term {
  const operand = readOperand(parts);
  if (operand.status !== 'ok') {
    throw new Error(`parts ${JSON.stringify(parts)} are not a valid operand`);
  }
  return operand.value;
}

/** Writes a solvable `problem` as it was entered, such as "1 1/2 + 1/3". */
export function formatProblem(problem: FractionProblem, numberFormat: NumberFormat): string {
  const equation: Equation = [readValidOperand(problem.first)];
  if (problem.operation !== 'simplify') {
    equation.push(FRACTION_OPERATORS[problem.operation], readValidOperand(problem.second));
  }
  return formatEquation(equation, numberFormat);
}

/** Returns the locale-neutral form, such as "-4/3" or "2". */
export function formatPlainRatio({ numerator, denominator }: Ratio): string {
  return denominator === 1n ? String(numerator) : `${numerator}/${denominator}`;
}
