import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has special words in 21', '21', 'ยี่สิบเอ็ด'],
  ['has the final 1 after a hundred', '101', 'หนึ่งร้อยเอ็ด'],
  ['repeats the million for 10^12', '1000000000000', 'หนึ่งล้านล้าน'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'th')).toBe(expected);
});

test.each([['the parts follow without spaces', '2.5', 'THB', 'สองบาทห้าสิบสตางค์']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'th', currency)).toBe(expected);
  },
);
