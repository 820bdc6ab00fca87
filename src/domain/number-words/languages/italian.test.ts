import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['elides the tens before 8', '28', 'ventotto'],
  ['accents a final "tre"', '23', 'ventitré'],
  ['accents a final "tre" after a thousand', '1003', 'milletré'],
  ['does not accent an inner "tre"', '123000', 'centoventitremila'],
  ['keeps "uno" whole before a scale word', '21000', 'ventunomila'],
  ['keeps "uno" whole before millions', '31000000', 'trentuno milioni'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'it')).toBe(expected);
});

test.each([
  ['1 is "un" before a masculine noun', '1.01', 'EUR', 'un euro e un centesimo'],
  ['1 is "uno" before y', '1', 'JPY', 'uno yen giapponese'],
  ['1 is "una" before a feminine noun', '1', 'GBP', 'una sterlina'],
  ['a compound does not agree', '21', 'GBP', 'ventuno sterline'],
  ['whole millions take "di"', '1000000', 'EUR', 'un milione di euro'],
  ['the plural of RSD is corrected', '5', 'RSD', 'cinque dinari serbi'],
  ['the plural of SVC is corrected', '5', 'SVC', 'cinque colón salvadoregni'],
  ['"kina" is feminine', '1', 'PGK', 'una kina papuana'],
  ['"lempira" is feminine', '1', 'HNL', 'una lempira honduregna'],
  ['"naira" is feminine', '1', 'NGN', 'una naira nigeriana'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'it', currency)).toBe(expected);
});
