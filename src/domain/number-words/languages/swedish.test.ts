import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has two t’s in 1000', '1000', 'ettusen'],
  ['counts one million with "en"', '1000000', 'en miljon'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'sv')).toBe(expected);
});

test.each([
  ['1 agrees with each noun', '1.01', 'SEK', 'en krona och ett öre'],
  ['thousands do not agree with the noun', '21000', 'SEK', 'tjugoettusen kronor'],
  ['the plural of AED is corrected', '5', 'AED', 'fem emiratiska dirham'],
  ['the plural of XCG is corrected', '5', 'XCG', 'fem karibiska gulden'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'sv', currency)).toBe(expected);
});
