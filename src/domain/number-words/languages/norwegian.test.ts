import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['puts the tens first', '27', 'tjuesju'],
  ['counts a single thousand and hundred', '1100', 'ett tusen ett hundre'],
  ['puts "og" between millions and a remainder below 100', '2000050', 'to millioner og femti'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'nb')).toBe(expected);
});

test.each([
  ['1 agrees with a common noun', '1', 'NOK', 'én krone'],
  ['1 agrees with a neuter noun', '1', 'GBP', 'ett pund'],
  ['1 after a million agrees with its noun', '1000001', 'GBP', 'én million og ett pund'],
  ['2 takes the plural', '2.5', 'NOK', 'to kroner og femti øre'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'nb', currency)).toBe(expected);
});
