import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['uses Sino-Korean numerals', '21', '이십일'],
  ['spells zero as 영', '0', '영'],
  [
    'puts a space after each group of four digits',
    '123456789',
    '일억 이천삼백사십오만 육천칠백팔십구',
  ],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ko')).toBe(expected);
});

test.each([['the unit follows a space', '15000', 'KRW', '만 오천 원']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'ko', currency)).toBe(expected);
  },
);
