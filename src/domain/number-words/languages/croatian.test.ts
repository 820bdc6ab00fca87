import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no "i" after the tens', '21', 'dvadeset jedan'],
  ['uses the singular of "tisuća" after 21', '21000', 'dvadeset jedna tisuća'],
  ['uses the paucal of "tisuća" after 22', '22000', 'dvadeset dvije tisuće'],
  ['uses the singular of "milijun" after 21', '21000000', 'dvadeset jedan milijun'],
  ['uses the paucal of "milijarda" after 23', '23000000000', 'dvadeset tri milijarde'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'hr')).toBe(expected);
});

test.each([
  ['21 takes the singular', '21.05', 'EUR', 'dvadeset jedan euro i pet centi'],
  ['2 agrees with a feminine noun', '2', 'BAM', 'dvije konvertibilne marke'],
  ['the plural of SLE is corrected', '5', 'SLE', 'pet sijeraleonskih leona'],
  ['the plural of GHS is corrected', '5', 'GHS', 'pet ganskih cedija'],
  ['the plural of SZL is corrected', '5', 'SZL', 'pet svazi lilangenija'],
  ['the plural of TJS is corrected', '5', 'TJS', 'pet tadžikistanskih somonija'],
  ['the plural of UYU is corrected', '5', 'UYU', 'pet urugvajskih peza'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'hr', currency)).toBe(expected);
});
