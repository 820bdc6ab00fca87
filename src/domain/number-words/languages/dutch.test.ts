import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has a diaeresis in 22', '22', 'tweeëntwintig'],
  ['has a space after "duizend"', '2500', 'tweeduizend vijfhonderd'],
  ['has that space above 100,000 too', '100001', 'honderdduizend een'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'nl')).toBe(expected);
});

test.each([
  ['1 has accents before a noun', '1.01', 'EUR', 'één euro en één cent'],
  ['the euro stays singular', '2', 'EUR', 'twee euro'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'nl', currency)).toBe(expected);
});
