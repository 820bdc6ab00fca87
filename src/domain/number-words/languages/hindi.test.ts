import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has one word for 99', '99', 'निन्यानबे'],
  ['counts in crores and lakhs', '12300000', 'एक करोड़ तेईस लाख'],
  ['has a word for 10^13', '10000000000000', 'एक नील'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'hi')).toBe(expected);
});

test.each([
  ['1 takes the singular', '1.01', 'INR', 'एक रुपया और एक पैसा'],
  ['other counts take the plural', '2.5', 'INR', 'दो रुपये और पचास पैसे'],
  ['the spelling of KZT is corrected', '5', 'KZT', 'पाँच कज़ाखिस्तानी तेंगे'],
  ['MUR has a plural', '5', 'MUR', 'पाँच मॉरिशियन रुपये'],
  ['SCR has a plural', '5', 'SCR', 'पाँच सेशेल्सियाई रुपये'],
  ['the spelling of SEK is corrected', '5', 'SEK', 'पाँच स्वीडिश क्रोना'],
  ['XPF has no brackets', '5', 'XPF', 'पाँच CFP फ़्रैंक'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'hi', currency)).toBe(expected);
});
