import fc from 'fast-check';

import { applyKey } from './applyKey';
import { createKeypadInput, DEFAULT_INPUT, evaluateKeypadInput } from './KeypadInput';

const NAMED_KEYS = { '±': 'changeSign', '<': 'backspace', '=': 'equals', C: 'clear' };

function pressKeys(keys, initialInput = DEFAULT_INPUT) {
  return [...keys].reduce(
    (input, key) => applyKey(input, NAMED_KEYS[key] ?? key) ?? input,
    initialInput,
  );
}

test.each([
  ['a digit replaces the initial value', '25', '25'],
  ['an operator continues from the initial value', '÷4', '1÷4'],
  ['minus starts a negative value', '−4', '−4'],
  ['the sign key starts a negative value', '±4', '−4'],
  ['the sign key negates the last operand', '2×3±', '2×−3'],
  ['the sign key twice restores the value', '5−3±±', '5−3'],
  ['backspace removes one character', '123<', '12'],
  ['clear empties the value', '12C', ''],
  ['an operator continues from the result of equals', '2+3=×4', '5×4'],
  ['a digit replaces the result of equals', '2+3=7', '7'],
  ['equals keeps an expression that has no value', '1÷0=', '1÷0'],
])('%s', (_name, keys, expected) => {
  expect(pressKeys(keys).expression).toBe(expected);
});

test('the sign key negates a received value that has an exponent', () => {
  expect(pressKeys('±', createKeypadInput('1.5e-30')).expression).toBe('−1.5E-30');
});

test('refuses a sixteenth digit', () => {
  expect(applyKey(pressKeys('123456789.012345'), '6')).toBeNull();
});

test('a trailing operator keeps the value', () => {
  expect(evaluateKeypadInput(pressKeys('2×3+'))).toEqual({ status: 'ok', value: '6' });
});

test('no sequence of keys gives a syntax error', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'019.+−×÷±<='), { maxLength: 20, size: 'max' }),
      (keys) => {
        expect([undefined, 'divisionByZero']).toContain(evaluateKeypadInput(pressKeys(keys)).code);
      },
    ),
    { numRuns: 500 },
  );
});
