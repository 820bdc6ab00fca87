import { formatNumber, formatPlainNumber } from './formatNumber';

test.each([
  ['1123000.00', 'dot', '1,123,000.00'],
  ['1123000.00', 'comma', '1.123.000,00'],
  ['1123000.00', 'indian', '11,23,000.00'],
  ['999', 'dot', '999'],
  ['-1234.56789', 'dot', '−1,234.56789'],
  ['1.5e+30', 'comma', '1,5E30'],
  ['2e-20', 'dot', '2E−20'],
])('formats %s in the %s format as %s', (value, numberFormat, expected) => {
  expect(formatNumber(value, numberFormat)).toBe(expected);
});

test('throws on a value that is not a decimal string', () => {
  expect(() => formatNumber('NaN', 'dot')).toThrow('value "NaN" is not a decimal string');
});

test('leaves a plain number ungrouped', () => {
  expect(formatPlainNumber('-1234.5', 'comma')).toBe('-1234,5');
});
