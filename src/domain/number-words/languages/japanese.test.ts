import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['writes zero as a word', '0', '零'],
  ['omits 一 before 千, 百 and 十', '11110', '一万千百十'],
  ['groups by ten thousands', '100000000', '一億'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ja')).toBe(expected);
});

test.each([
  ['the unit follows without a space', '1200', 'JPY', '千二百円'],
  ['a CLDR name has no space', '5', 'THB', '五タイ・バーツ'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ja', currency)).toBe(expected);
});
