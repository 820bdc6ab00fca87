import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['treats "тисяча" as feminine', '2000', 'дві тисячі'],
  ['calls 10^12 a trillion', '1000000000000', 'один трильйон'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'uk')).toBe(expected);
});

test.each([
  ['21 takes the feminine singular', '21.01', 'UAH', 'двадцять одна гривня одна копійка'],
  ['2 takes the nominative plural', '2.02', 'USD', 'два долари США два центи'],
  ['teens take the genitive plural', '11.12', 'UAH', 'одинадцять гривень дванадцять копійок'],
  ['the plural of SVC is corrected', '5', 'SVC', 'пʼять сальвадорських колонів'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'uk', currency)).toBe(expected);
});
