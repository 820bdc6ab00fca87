import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['changes 5 after ten', '15', 'mười lăm'],
  ['changes 1 after twenty', '21', 'hai mươi mốt'],
  ['names the missing hundreds and tens', '1001', 'một nghìn không trăm lẻ một'],
  ['counts milliards at 10^12', '1000000000000', 'một nghìn tỷ'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'vi')).toBe(expected);
});

test.each([
  ['the dong follows the number', '2000000', 'VND', 'hai triệu đồng'],
  ['a CLDR name starts in lower case', '2', 'INR', 'hai rupee Ấn Độ'],
  ['both syllables of Thụy Sĩ are capitalized', '2', 'CHF', 'hai franc Thụy Sĩ'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'vi', currency)).toBe(expected);
});
