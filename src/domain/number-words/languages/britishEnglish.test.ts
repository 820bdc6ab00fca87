import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has "and" after a hundred', '105', 'one hundred and five'],
  ['has "and" before a last group below 100', '1000001', 'one million and one'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'en-GB')).toBe(expected);
});

test.each([
  ['an amount keeps the "and"', '105.5', 'GBP', 'one hundred and five pounds and fifty pence'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'en-GB', currency)).toBe(expected);
});
