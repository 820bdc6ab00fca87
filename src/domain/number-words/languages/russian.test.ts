import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['treats "тысяча" as feminine', '22000', 'двадцать две тысячи'],
  ['uses the genitive plural after a teen', '11000000', 'одиннадцать миллионов'],
  ['names the hundredths', '1.01', 'одна целая одна сотая'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ru')).toBe(expected);
});

test.each([
  ['1 takes the singular', '1.99', 'RUB', 'один рубль девяносто девять копеек'],
  ['2 agrees with each noun', '22.02', 'RUB', 'двадцать два рубля две копейки'],
  ['teens take the genitive plural', '111.12', 'RUB', 'сто одиннадцать рублей двенадцать копеек'],
  ['a CLDR name agrees in gender', '21', 'SEK', 'двадцать одна шведская крона'],
  ['a CLDR name has a genitive plural', '5', 'SEK', 'пять шведских крон'],
  ['the plural of SVC is corrected', '5', 'SVC', 'пять сальвадорских колонов'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ru', currency)).toBe(expected);
});
