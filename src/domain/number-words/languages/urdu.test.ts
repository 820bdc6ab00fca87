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
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ur', currency)).toBe(expected);
});
