import { validateNumberInput } from './validateNumberInput';

test.each([
  ['a negative value by default', '-1', {}, 'negative'],
  ['16 integer digits', '1000000000000000', {}, 'tooLarge'],
  ['a decimal where an integer is required', '1.5', { maxFractionDigits: 0 }, 'notInteger'],
  ['a third decimal where two are allowed', '0.125', { maxFractionDigits: 2 }, 'tooManyDecimals'],
])('rejects %s', (_name, text, rules, code) => {
  expect(validateNumberInput(text, 'dot', rules)).toEqual({ status: 'error', code });
});

test.each([
  ['15 integer digits with a sign', '-999999999999999', { allowsNegative: true }],
  ['trailing zeros past the decimal limit', '2.5000', { maxFractionDigits: 2 }],
])('accepts %s', (_name, text, rules) => {
  expect(validateNumberInput(text, 'dot', rules)).toEqual({ status: 'ok', value: text });
});
