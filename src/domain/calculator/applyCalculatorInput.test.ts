import * as fc from 'fast-check';

import { applyCalculatorKey } from './applyCalculatorInput';
import { createCalculatorState } from './CalculatorState';
import { getCalculatorOutcome } from './getCalculatorOutcome';

/** `keys` are separated by spaces. */
const pressKeys = (keys) =>
  keys
    .split(' ')
    .reduce((state, key) => applyCalculatorKey(state, key, 'deg'), createCalculatorState());

test.each([
  ['an operator continues from an exact result', '1 2 × 4 = + 2', '48+2'],
  ['an operator continues from a rounded result as Ans', '1 ÷ 3 = × 3', 'Ans×3'],
  ['a digit starts a new expression', '1 + 1 = 7', '7'],
  ['backspace edits the expression', '1 + 1 2 = backspace', '1+1'],
])('after =, %s', (_name, keys, expected) => {
  expect(pressKeys(keys).expression).toBe(expected);
});

test.each([
  ['a fraction is unrounded', '1 ÷ 3 = × 3 − 1', '0'],
  ['a root is unrounded', '√( 2 = ^2 − 2', '0'],
  ['a negative result is squared whole', '2 − 5 = ^2', '9'],
  ['Ans survives All clear', '6 × 7 = clear Ans + 1', '43'],
  ['a long chain keeps every digit', `π = ${'+ 1 = '.repeat(30)}− 3 0`, '3.14159265358979'],
])('when continuing, %s', (_name, keys, expected) => {
  expect(getCalculatorOutcome(pressKeys(keys), 'deg').value).toBe(expected);
});

test('= closes open parentheses', () => {
  expect(pressKeys('sin( ( 3 0 =').expression).toBe('sin((30))');
});

test('= leaves an expression with an error editable', () => {
  expect(pressKeys('5 ÷ 0 = . 5').expression).toBe('5÷0.5');
});

test('an incomplete expression has the value of its complete part', () => {
  expect(getCalculatorOutcome(pressKeys('1 2 × 4 +'), 'deg')).toEqual({
    status: 'incomplete',
    lastValue: '48',
  });
});

test('typing at the end never produces a syntax error', () => {
  const key = fc.constantFrom(...'012.+−×÷^%!()π=', '()', '^2', '10^(', 'sin(', 'Ans', 'backspace');

  fc.assert(
    fc.property(fc.array(key, { minLength: 1, maxLength: 12 }), (keys) => {
      const { code } = getCalculatorOutcome(pressKeys(keys.join(' ')), 'deg');

      expect(['invalidSyntax', 'invalidNumber', 'unknownCharacter']).not.toContain(code);
    }),
    { numRuns: 2000 },
  );
});
