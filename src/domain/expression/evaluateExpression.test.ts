import * as fc from 'fast-check';

import { evaluateExpression } from './evaluateExpression';

const expectValue = (expression, expected, angleMode = 'deg') =>
  expect(evaluateExpression(expression, angleMode)).toEqual({ status: 'ok', value: expected });

test.each([
  ['200+25%', '250'],
  ['100−10%', '90'],
  ['900÷10%', '9000'],
  ['1000+20+5%', '1071'],
  ['10%+5%', '0.15'],
  ['15%×200', '30'],
  ['4(5)', '20'],
  ['6÷2(1+2)', '9'],
  ['−12^2', '-144'],
  ['2^3^2', '512'],
  ['2^−1', '0.5'],
  ['−5!', '-120'],
  ['0!', '1'],
  ['2×(3+(4', '14'],
  ['√9+1', '4'],
  ['2*3/4-sqrt(16)', '-2.5'],
  ['1E20', '1e+20'],
  ['1.5e-3', '0.0015'],
  ['5,120.22 + 1,000.34', '6120.56'],
])('follows the convention %s = %s', (expression, expected) => {
  expectValue(expression, expected);
});

test.each([
  ['1÷3×3−1', '0'],
  ['√(2)^2−2', '0'],
  ['86251.76−86250.82', '0.94'],
  ['1E50+1−1E50', '1'],
  ['1E900+1−1E900', '1'],
  ['1E999+1E-999−1E999', '1e-999'],
  ['π+1E-500−π', '1e-500'],
  ['cos(90)', '0'],
  ['sin(30)', '0.5'],
  ['tan(135)', '-1'],
  ['sin(9E999)', '0'],
  ['sin(17)^2+cos(17)^2−1', '0'],
  ['asin(0.5)−30', '0'],
  ['acos(−1)', '180'],
  ['asin(sin(45)×√(2))', '90'],
  ['ln(e)', '1'],
  ['log(1000)!', '6'],
  ['(−8)^(1÷3)', '-2'],
  ['(−2)^log(100)', '4'],
  ['(−1)^1E400', '1'],
  ['1^1E999', '1'],
  ['400!÷399!', '400'],
  ['√(2)^2×0.5000000000000025', '1.00000000000001'],
])('loses no digit in %s = %s', (expression, expected) => {
  expectValue(expression, expected);
});

// Expected values are from the constants' published digits and the functions' Taylor series.
test.each([
  ['pi', '3.14159265358979'],
  ['e', '2.71828182845905'],
  ['2ℯ+3', '8.43656365691809'],
  ['ln(2)', '0.693147180559945'],
  ['sin(π)', '0'],
  ['4×atan(1)−π', '0'],
  ['sin(1E22)', '-0.852200849767189'],
  ['cos(1E-60)−1', '-5e-121'],
  ['sin(1E-50)−1E-50', '-1.66666666666667e-151'],
  ['(1+1E-30)^1E30', '2.71828182845905'],
  ['e^(π×√(163))−262537412640768744', '-7.49927402801814e-13'],
])('rounds %s to %s in radians', (expression, expected) => {
  expectValue(expression, expected, 'rad');
});

test.each([
  ['5÷0', 'divisionByZero'],
  ['1÷(√(2)^2−2)', 'divisionByZero'],
  ['0^−1', 'divisionByZero'],
  ['√(−1)', 'negativeRoot'],
  ['(−4)^0.5', 'negativeRoot'],
  ['log(0)', 'logarithmDomain'],
  ['tan(90)', 'tangentUndefined'],
  ['asin(2)', 'inverseTrigDomain'],
  ['(−5)!', 'factorialDomain'],
  ['2.5!', 'factorialDomain'],
  ['0^0', 'zeroToZero'],
  ['10^1000', 'overflow'],
  ['9^9^9', 'overflow'],
  ['10000000!', 'overflow'],
  ['sin(1E1100)', 'overflow'],
  ['1E99999999999999999999', 'overflow'],
  ['1E-99999999999999999999', 'underflow'],
  ['0.5^100000', 'underflow'],
  ['cos(1E-900)−1', 'insufficientPrecision'],
  ['2#3', 'unknownCharacter'],
  ['1.2.3', 'invalidNumber'],
  ['1E2.5', 'invalidNumber'],
  ['2 3', 'invalidNumber'],
  ['2)', 'invalidSyntax'],
  ['2×÷3', 'invalidSyntax'],
])('rejects %s with %s', (expression, code) => {
  expect(evaluateExpression(expression, 'deg')).toEqual({ status: 'error', code });
});

test('rejects the tangent of a right angle in radians', () => {
  expect(evaluateExpression('tan(π÷2)', 'rad')).toEqual({
    status: 'error',
    code: 'tangentUndefined',
  });
});

test.each(['', '5+', '5×−', 'sin(', '√', '.', '1E', '1E-'])(
  'reports %j as incomplete',
  (expression) => {
    expect(evaluateExpression(expression, 'deg')).toEqual({ status: 'incomplete' });
  },
);

test.each([
  ['1,000 characters', `${'1+'.repeat(499)}11`, { status: 'ok', value: '510' }],
  ['1,001 characters', `${'1+'.repeat(500)}1`, { status: 'error', code: 'tooLong' }],
  ['100 nested parentheses', `${'('.repeat(100)}7`, { status: 'ok', value: '7' }],
  ['101 nested parentheses', `${'('.repeat(101)}7`, { status: 'error', code: 'tooDeeplyNested' }],
])('applies the limit at %s', (_name, expression, expected) => {
  expect(evaluateExpression(expression, 'deg')).toEqual(expected);
});

test('a refused expression leaves later results intact', () => {
  evaluateExpression('sin(1E1100)', 'rad');

  expectValue('sin(1)', '0.841470984807897', 'rad');
});

test('evaluates Ans in the angle mode that produced it', () => {
  const answerSteps = [{ expression: 'sin(30)', angleMode: 'deg' }];

  expect(evaluateExpression('Ans×2', 'rad', { answerSteps })).toEqual({ status: 'ok', value: '1' });
});

test('integer arithmetic agrees with bigint', () => {
  const integer = fc.bigInt({ min: -9_999_999n, max: 9_999_999n });

  fc.assert(
    fc.property(integer, integer, integer, (first, second, third) => {
      expectValue(`${first}-${second}*${third}`, String(first - second * third));
    }),
  );
});

test.each([
  ['sin', Math.sin],
  ['cos', Math.cos],
  ['tan', Math.tan],
  ['asin', Math.asin],
  ['acos', Math.acos],
  ['atan', Math.atan],
  ['ln', Math.log],
  ['log', Math.log10],
  ['sqrt', Math.sqrt],
])('%s agrees with floating point to ten decimals', (name, calculateExpected) => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 500 }), (numerator) => {
      const expected = calculateExpected(numerator / 64);
      fc.pre(Number.isFinite(expected));

      expect(Number(evaluateExpression(`${name}(${numerator}/64)`, 'rad').value)).toBeCloseTo(
        expected,
        10,
      );
    }),
    { numRuns: 50 },
  );
});

test('returns a status for any sequence of keys', () => {
  const key = fc.constantFrom(...'0159.+−×÷^%!()πeE√', 'sin(', 'acos(', 'tan(', 'ln(', 'Ans');

  fc.assert(
    fc.property(fc.string({ unit: key, maxLength: 8 }), (expression) => {
      expect(['ok', 'error', 'incomplete']).toContain(evaluateExpression(expression, 'deg').status);
    }),
    { numRuns: 2000 },
  );
});
