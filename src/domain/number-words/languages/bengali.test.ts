import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has one word for 99', '99', 'নিরানব্বই'],
  ['joins the hundreds to their digit', '300', 'তিনশত'],
  ['counts in lakhs', '250000', 'দুই লাখ পঞ্চাশ হাজার'],
  ['counts crores above 10^9', '1000000000000', 'এক লাখ কোটি'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'bn')).toBe(expected);
});

test.each([
  ['the subunit follows without a conjunction', '2.5', 'BDT', 'দুই টাকা পঞ্চাশ পয়সা'],
  ['the plural of DKK is corrected', '5', 'DKK', 'পাঁচ ড্যানিশ ক্রোন'],
  ['the plural of ISK is corrected', '5', 'ISK', 'পাঁচ আইসল্যান্ডীয় ক্রোনা'],
  ['MUR names Mauritius', '5', 'MUR', 'পাঁচ মরিশাস রুপি'],
  ['XAF has no brackets', '5', 'XAF', 'পাঁচ মধ্য আফ্রিকান সিএফএ ফ্র্যাঙ্ক'],
  ['XOF has no brackets', '5', 'XOF', 'পাঁচ পশ্চিম আফ্রিকান সিএফএ ফ্র্যাঙ্ক'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'bn', currency)).toBe(expected);
});
