import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['counts in the feminine', '13', 'שלוש עשרה'],
  ['uses the dual for 2000', '2000', 'אלפיים'],
  ['uses the construct state before thousands', '3000', 'שלושת אלפים'],
  ['calls 10^12 a trillion', '1000000000000', 'טריליון'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'he')).toBe(expected);
});

test.each([
  ['1 follows its noun', '1.01', 'ILS', 'שקל חדש אחד ואגורה אחת'],
  ['2 is in the construct state', '2.02', 'ILS', 'שני שקלים חדשים ושתי אגורות'],
  ['3 agrees with each noun', '3.03', 'ILS', 'שלושה שקלים חדשים ושלוש אגורות'],
  ['the Swiss franc has a plural', '2', 'CHF', 'שני פרנקים שוויצריים'],
  ['the Egyptian pound has a plural', '5', 'EGP', 'חמש לירות מצריות'],
  ['the Turkish lira is not called new', '1', 'TRY', 'לירה טורקית אחת'],
  ['a noun with a masculine adjective is masculine', '5', 'KZT', 'חמישה טנגה קזחסטני'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'he', currency)).toBe(expected);
});
