import { getCurrencyName, getMinorUnitDigits, isCurrencyCode } from './currencies';

test.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['PKR', 2],
  ['IDR', 2],
  ['IQD', 3],
  ['XCG', 2],
  ['XOF', 0],
])('%s has %i minor unit digits', (currency, expected) => {
  expect(getMinorUnitDigits(currency)).toBe(expected);
});

test.each(['ANG', 'BGN', 'XAU', 'XTS', 'USN', 'CLF'])('%s is not an active currency', (code) => {
  expect(isCurrencyCode(code)).toBe(false);
});

test('names a currency in the display language', () => {
  expect(getCurrencyName('CHF', 'de')).toBe('Schweizer Franken');
});
