import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['counts in lakhs', '1500000', 'fifteen lakh'],
  ['counts in crores', '12300000', 'one crore twenty-three lakh'],
  ['counts crores at 10^12', '1000000000000', 'one lakh crore'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'en-IN')).toBe(expected);
});

test.each([
  ['the plural of "paisa" is "paise"', '100000.5', 'INR', 'one lakh rupees and fifty paise'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'en-IN', currency)).toBe(expected);
});
