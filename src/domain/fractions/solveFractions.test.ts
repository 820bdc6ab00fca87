import fc from 'fast-check';
import Fraction from 'fraction.js';

import { formatEquation, formatPlainRatio } from './formatEquation';
import { solveFractions } from './solveFractions';

/** Reads "3", "2/3" or "-1 2/3". */
function parseParts(text) {
  const [, whole, numerator, denominator] = /^(?:(-?\d+)(?: |$))?(?:(-?\d+)\/(-?\d+))?$/.exec(text);
  return { whole, numerator, denominator };
}

const solveText = (first, operation, second = '') =>
  solveFractions({ operation, first: parseParts(first), second: parseParts(second) });

const formatStep = ({ kind, equations }) =>
  `${kind}: ${equations.map((equation) => formatEquation(equation, 'dot')).join('; ')}`;

test.each([
  ['adds', '1/2', 'add', '1/3', '5/6'],
  ['subtracts to zero', '1/2', 'subtract', '2/4', '0'],
  ['multiplies to an integer', '2/3', 'multiply', '6', '4'],
  ['divides by a negative fraction', '1/2', 'divide', '-3/4', '-2/3'],
  ['negates the whole of a mixed number', '-1 2/3', 'simplify', '', '-5/3'],
  ['reduces a negative fraction', '-80/60', 'simplify', '', '-4/3'],
  ['cancels two minus signs', '-2/-4', 'simplify', '', '1/2'],
  ['reads a whole number of 0 as none', '0 -2/3', 'simplify', '', '-2/3'],
])('%s', (_name, first, operation, second, expected) => {
  expect(formatPlainRatio(solveText(first, operation, second).value.ratio)).toBe(expected);
});

test.each([
  ['a zero denominator', '1/0', '1/2', 'zeroDenominator', 'first', 'denominator'],
  [
    'a zero denominator after a blank operand',
    '',
    '1/0',
    'zeroDenominator',
    'second',
    'denominator',
  ],
  ['division by a zero fraction', '1/2', '0/5', 'divisionByZero', 'second', 'numerator'],
  ['division by the integer 0', '1/2', '0', 'divisionByZero', 'second', 'whole'],
  ['a minus sign inside a mixed number', '1 -2/3', '1/2', 'misplacedSign', 'first', 'numerator'],
])('rejects %s', (_name, first, second, code, operandId, part) => {
  expect(solveText(first, 'divide', second)).toEqual({ status: 'error', code, operandId, part });
});

test.each([
  ['no part', {}],
  ['no denominator', { whole: '1', numerator: '2' }],
  ['no numerator', { whole: '1', denominator: '3' }],
])('treats an operand with %s as incomplete', (_name, first) => {
  expect(solveFractions({ operation: 'simplify', first })).toEqual({ status: 'incomplete' });
});

test.each([
  [
    'a sum above 1',
    ['3/4', 'add', '5/6'],
    ['commonDenominator: 3/4 = 9/12; 5/6 = 10/12', 'add: 9/12 + 10/12 = 19/12', 'reduce: '],
  ],
  [
    'the subtraction of a negative fraction',
    ['1/6', 'subtract', '-1/2'],
    [
      'commonDenominator: 1/6; −1/2 = −3/6',
      'subtract: 1/6 − (−3/6) = 4/6',
      'reduce: 4/6 = (4 ÷ 2)/(6 ÷ 2) = 2/3',
    ],
  ],
  [
    'the division of a mixed number',
    ['1 2/3', 'divide', '2/5'],
    [
      'toImproper: 1 2/3 = (1 × 3 + 2)/3 = 5/3',
      'reciprocal: 5/3 ÷ 2/5 = 5/3 × 5/2',
      'multiply: (5 × 5)/(3 × 2) = 25/6',
      'reduce: ',
      'toMixed: 25/6 = (4 × 6 + 1)/6 = 4 1/6',
    ],
  ],
  ['a negative denominator', ['2/-3', 'simplify'], ['moveSign: 2/−3 = −2/3', 'reduce: ']],
])('lists the steps of %s', (_name, problem, expected) => {
  expect(solveText(...problem).value.steps.map(formatStep)).toEqual(expected);
});

describe('with parts of up to 15 digits', () => {
  const METHODS = { add: 'add', subtract: 'sub', multiply: 'mul', divide: 'div' };
  const OPERATOR_METHODS = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' };
  const partArbitrary = fc.oneof(fc.bigInt(1n, 60n), fc.bigInt(1n, 10n ** 15n - 1n));
  const operandArbitrary = fc
    .tuple(fc.constantFrom('', '-'), fc.option(partArbitrary), partArbitrary, partArbitrary)
    .map(([sign, whole, top, bottom]) => `${sign}${whole ? `${whole} ` : ''}${top}/${bottom}`);
  const problemArbitrary = fc.tuple(
    operandArbitrary,
    fc.constantFrom(...Object.keys(METHODS)),
    operandArbitrary,
  );

  function evaluateTerm(term) {
    if (typeof term === 'bigint') {
      return new Fraction(term);
    }
    if (Array.isArray(term)) {
      return evaluateSides(term)[0];
    }
    return term.whole === undefined
      ? evaluateTerm(term.numerator).div(evaluateTerm(term.denominator))
      : new Fraction(`${term.whole} ${term.numerator}/${term.denominator}`);
  }

  /** Evaluates from left to right, since no step has a product after a sum. */
  function evaluateSides([firstTerm, ...tokens]) {
    const sides = [evaluateTerm(firstTerm)];
    for (let index = 0; index < tokens.length; index += 2) {
      const method = OPERATOR_METHODS[tokens[index]];
      const operand = evaluateTerm(tokens[index + 1]);
      sides.push(method ? sides.pop()[method](operand) : operand);
    }
    return sides;
  }

  test('agrees with fraction.js', () => {
    fc.assert(
      fc.property(problemArbitrary, ([first, operation, second]) => {
        const expected = new Fraction(first)[METHODS[operation]](second).toFraction();

        expect(formatPlainRatio(solveText(first, operation, second).value.ratio)).toBe(expected);
      }),
    );
  });

  test('writes only true equations', () => {
    fc.assert(
      fc.property(problemArbitrary, (problem) =>
        solveText(...problem)
          .value.steps.flatMap(({ equations }) => equations.map(evaluateSides))
          .every((sides) => sides.every((side) => side.equals(sides[0]))),
      ),
    );
  });
});
