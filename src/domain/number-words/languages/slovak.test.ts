import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no numeral before one thousand and one hundred', '1100', 'tisíc sto'],
  ['writes a group as one word', '234', 'dvestotridsaťštyri'],
  ['has "dve" in 2000', '2000', 'dvetisíc'],
  ['has "dva" in 22,000', '22000', 'dvadsaťdvatisíc'],
  ['treats "miliarda" as feminine', '2000000000', 'dve miliardy'],
  ['uses the genitive plural "miliárd"', '5000000000', 'päť miliárd'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'sk')).toBe(expected);
});

test.each([
  ['1 agrees with a neuter noun', '1', 'EUR', 'jedno euro'],
  ['2 agrees with each noun', '2.02', 'EUR', 'dve eurá a dva centy'],
  ['a compound does not agree', '22', 'GBP', 'dvadsaťdva libier'],
  ['the plural of DOP is corrected', '5', 'DOP', 'päť dominikánskych pesos'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'sk', currency)).toBe(expected);
});
