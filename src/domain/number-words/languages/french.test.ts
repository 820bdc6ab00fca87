import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['writes "et un" without hyphens', '21', 'vingt et un'],
  ['builds 71 on 60', '71', 'soixante et onze'],
  ['gives a final 80 its s', '80', 'quatre-vingts'],
  ['has no "et" in 81', '81', 'quatre-vingt-un'],
  ['drops the s before "mille"', '280000', 'deux cent quatre-vingt mille'],
  ['keeps the s of "cents" before "millions"', '200000000', 'deux cents millions'],
  ['keeps the s of "vingts" before "milliards"', '80000000000', 'quatre-vingts milliards'],
  ['reads the decimals as one number', '1.56', 'un virgule cinquante-six'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'fr')).toBe(expected);
});

test.each([
  ['"cents" keeps its s before a noun', '300', 'EUR', 'trois cents euros'],
  ['the euro has centimes', '1.20', 'EUR', 'un euro et vingt centimes'],
  ['0 takes the singular', '0', 'EUR', 'zéro euro'],
  ['21 agrees with a feminine noun', '21', 'GBP', 'vingt et une livres sterling'],
  ['whole millions take "de"', '2000000', 'USD', 'deux millions de dollars'],
  ['"de" elides before a vowel', '1000000', 'EUR', 'un million d’euros'],
  ['the plural of KWD is corrected', '5', 'KWD', 'cinq dinars koweïtiens'],
  ['the plural of AFN is corrected', '5', 'AFN', 'cinq afghanis'],
  ['the plural of GEL is corrected', '5', 'GEL', 'cinq laris géorgiens'],
  ['the plural of ZWG is corrected', '5', 'ZWG', 'cinq ors du Zimbabwe'],
  ['the spelling of BTN is corrected', '1', 'BTN', 'un ngultrum bhoutanais'],
  ['the spelling of ERN is corrected', '1', 'ERN', 'un nakfa érythréen'],
  ['"rufiyaa" is feminine', '1', 'MVR', 'une rufiyaa maldivienne'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'fr', currency)).toBe(expected);
});
