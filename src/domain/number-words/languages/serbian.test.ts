import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no "i" after the tens', '21', 'dvadeset jedan'],
  ['has no numeral before one thousand', '1000', 'hiljadu'],
  ['uses the paucal of "hiljada" after 22', '22000', 'dvadeset dve hiljade'],
  ['inflects "milion"', '2000000', 'dva miliona'],
  ['treats "milijarda" as feminine', '2000000000', 'dve milijarde'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'sr')).toBe(expected);
});

test.each([
  ['21 takes the singular', '21', 'RSD', 'dvadeset jedan dinar'],
  ['2 agrees with each noun', '2.02', 'RSD', 'dva dinara i dve pare'],
  ['the plural of UAH is corrected', '5', 'UAH', 'pet ukrajinskih grivni'],
  ['the plural of XCG is corrected', '5', 'XCG', 'pet karipskih guldena'],
  ['the plural of AFN is corrected', '5', 'AFN', 'pet avganistanskih avganija'],
  ['the plural of AMD is corrected', '5', 'AMD', 'pet jermenskih drama'],
  ['the plural of GMD is corrected', '2', 'GMD', 'dva gambijska dalasija'],
  ['the plural of JMD is corrected', '5', 'JMD', 'pet jamajčanskih dolara'],
  ['the plural of XCD is corrected', '5', 'XCD', 'pet istočnokaripskih dolara'],
  ['the plural of ZWG is corrected', '5', 'ZWG', 'pet zimbabveanskih zlata'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'sr', currency)).toBe(expected);
});
