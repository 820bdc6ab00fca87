import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['counts the tens in scores', '55', 'femoghalvtreds'],
  ['counts a single thousand and hundred', '1100', 'et tusind ethundrede'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'da')).toBe(expected);
});

test.each([
  ['1 agrees with a common noun', '1', 'DKK', 'en krone'],
  ['1 agrees with a neuter noun', '1', 'GBP', 'et pund'],
  ['1 agrees with a neuter noun that starts the name', '1', 'SHP', 'et pund fra Saint Helena'],
  ['"tusind" keeps its form before a noun', '2100', 'DKK', 'to tusind ethundrede kroner'],
  ['a million keeps "en" before a noun', '1000000', 'DKK', 'en million kroner'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'da', currency)).toBe(expected);
});
