import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has one word for 46', '46', 'چھیالیس'],
  ['counts in crores and lakhs', '10500000', 'ایک کروڑ پانچ لاکھ'],
  ['has a word for 10^11', '100000000000', 'ایک کھرب'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ur')).toBe(expected);
});

test.each([
  ['1 takes the singular', '1.01', 'PKR', 'ایک روپیہ اور ایک پیسہ'],
  ['other counts take the plural', '2.5', 'PKR', 'دو روپے اور پچاس پیسے'],
  ['1 Swiss franc has no English plural ending', '1', 'CHF', 'ایک سوئس فرانک'],
  ['a foreign rupee has a plural', '5', 'NPR', 'پانچ نیپالی روپے'],
  ['the Icelandic krona is not in the oblique case', '5', 'ISK', 'پانچ آئس لینڈی کرونا'],
  ['the Bosnian mark is not translated as a sign', '5', 'BAM', 'پانچ بوسنیائی مارک'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ur', currency)).toBe(expected);
});
