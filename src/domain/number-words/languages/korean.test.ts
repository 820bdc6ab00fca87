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

test.each([
  ['the unit follows a space', '15000', 'KRW', '만 오천 원'],
  ['the yen is counted in 엔, not 엔화', '500', 'JPY', '오백 엔'],
  ['the yuan is counted in 위안, not 위안화', '500', 'CNY', '오백 위안'],
  ['the name of Oman does not extend the numeral', '20', 'OMR', '이십 리알 오마니'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ko', currency)).toBe(expected);
});

test('on a cheque, a space separates a country name from the numeral', () => {
  expect(spellAmount('20', 'ko', 'EGP', { style: 'cheque' })).toBe('일금 이십 이집트 파운드정');
});
