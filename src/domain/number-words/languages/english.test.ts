import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no "and" after a hundred', '105', 'one hundred five'],
  ['skips empty groups', '1000000001', 'one billion one'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'en')).toBe(expected);
});

test.each([
  ['1 takes the singular', '1.01', 'USD', 'one dollar and one cent'],
  ['0 takes the plural', '0', 'USD', 'zero dollars'],
  ['the plural of "penny" is "pence"', '2.02', 'GBP', 'two pounds and two pence'],
  ['another dollar names its country', '2', 'CAD', 'two Canadian dollars'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'en', currency)).toBe(expected);
});
