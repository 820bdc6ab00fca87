import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['ends in "u" without a noun', '21', 'vint-i-u'],
  ['uses the long scale', '1000000000', 'mil milions'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ca')).toBe(expected);
});

test.each([
  ['21 ends in "un" before a masculine noun', '21', 'EUR', 'vint-i-un euros'],
  ['hundreds agree with a feminine noun', '202', 'GBP', 'dues-centes dues lliures esterlines'],
  ['whole millions take an elided "de"', '1000000', 'EUR', 'un milió d’euros'],
  ['"de" does not elide before a semivowel', '1000000', 'JPY', 'un milió de iens'],
  ['the plural of PLN is corrected', '5', 'PLN', 'cinc zlotys'],
  ['the plural of ZWG is corrected', '5', 'ZWG', 'cinc ors de Zimbàbue'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ca', currency)).toBe(expected);
});
