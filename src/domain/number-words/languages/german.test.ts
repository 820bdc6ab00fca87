import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['ends in "eins" without a noun', '101', 'einhunderteins'],
  ['writes a number below a million as one word', '21034', 'einundzwanzigtausendvierunddreißig'],
  ['uses the singular after "eine"', '101000000', 'einhunderteine Million'],
  ['reads decimals digit by digit', '1.56', 'eins Komma fünf sechs'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'de')).toBe(expected);
});

test.each([
  ['1 is "ein" before a masculine noun', '1', 'EUR', 'ein Euro'],
  ['1 is "eine" before a feminine noun', '1', 'SEK', 'eine Schwedische Krone'],
  ['101 takes the singular', '101', 'SEK', 'einhunderteine Schwedische Krone'],
  ['the franc has Rappen', '2.05', 'CHF', 'zwei Schweizer Franken und fünf Rappen'],
  ['the plural of CNY is corrected', '5', 'CNY', 'fünf Chinesische Yuan'],
  ['the plural of PGK is corrected', '5', 'PGK', 'fünf Papua-neuguineische Kina'],
  ['the plural of RSD is corrected', '5', 'RSD', 'fünf Serbische Dinar'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'de', currency)).toBe(expected);
});
