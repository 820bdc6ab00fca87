import { formatMoney } from './formatMoney';

test.each([
  ['pads to the minor unit', '5842', 'USD', '$5,842.00'],
  ['rounds a positive half up', '1.005', 'USD', '$1.01'],
  ['rounds a negative half away from zero', '-1.005', 'USD', '−$1.01'],
  ['drops the sign of an amount that rounds to zero', '-0.001', 'USD', '$0.00'],
  ['shows no decimals for yen', '1234.5', 'JPY', '¥1,235'],
  ['separates an ISO code from the digits', '1821.5', 'KWD', 'KWD\u00a01,821.500'],
])('%s', (_name, amount, currency, expected) => {
  expect(formatMoney(amount, currency, { numberFormat: 'dot', language: 'en' })).toBe(expected);
});

test('puts the symbol after the digits in German', () => {
  expect(formatMoney('1234.5', 'EUR', { numberFormat: 'comma', language: 'de' })).toBe(
    '1.234,50\u00a0€',
  );
});
