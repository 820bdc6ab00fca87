import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['spells 0 as "sifar"', '0.05', 'sifar perpuluhan sifar lima'],
  ['spells 8 as "lapan"', '18', 'lapan belas'],
  ['counts one million with "satu"', '1000000', 'satu juta'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ms')).toBe(expected);
});

test.each([
  ['nouns stay singular', '2.5', 'MYR', 'dua ringgit dan lima puluh sen'],
  ['the spelling of KGS is corrected', '5', 'KGS', 'lima som Kyrgyzstan'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ms', currency)).toBe(expected);
});
