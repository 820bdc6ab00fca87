import fc from 'fast-check';
import Fraction from 'fraction.js';

import {
  applyPercent,
  calculateDiscount,
  calculatePercentChange,
  calculatePercentOf,
  calculateWhatPercent,
} from './percentageFormulas';

const decimalArbitrary = fc.stringMatching(/^-?[1-9]\d{0,14}\.\d{1,15}$/);
const percentArbitrary = fc.stringMatching(/^[1-9]\d?\.\d{0,5}[1-9]$/);

describe('calculatePercentOf', () => {
  test.each([
    ['a whole result', '15', '80', '12'],
    ['decimals that binary floats get wrong', '7', '0.1', '0.007'],
    ['more than 100 percent', '250', '4', '10'],
    ['zero of a negative base, without a sign', '0', '-5', '0'],
  ])('gives %s', (_name, percent, base, expected) => {
    expect(calculatePercentOf(percent, base)).toBe(expected);
  });

  test('is exact for 30-digit inputs', () => {
    fc.assert(
      fc.property(decimalArbitrary, decimalArbitrary, (percent, base) =>
        new Fraction(base).mul(percent).div(100).equals(calculatePercentOf(percent, base)),
      ),
    );
  });
});

describe('calculateWhatPercent', () => {
  test.each([
    ['keeps an exact quotient', '12', '80', '15', true],
    ['rounds to ten digits', '2', '3', '66.66666667', false],
    ['keeps every integer digit', '100000000000000', '3', '3333333333333333.33', false],
    ['gives a tiny quotient an exponent', '1', '400000000000', '2.5e-10', true],
    ['gives zero no sign', '0', '-4', '0', true],
  ])('%s', (_name, part, base, value, isExact) => {
    expect(calculateWhatPercent(part, base)).toEqual({ status: 'ok', value: { value, isExact } });
  });

  test('rejects a base of zero', () => {
    expect(calculateWhatPercent('5', '0.00')).toEqual({ status: 'error', code: 'zeroBase' });
  });

  test('inverts calculatePercentOf', () => {
    fc.assert(
      fc.property(percentArbitrary, decimalArbitrary, (percent, base) => {
        const result = calculateWhatPercent(calculatePercentOf(percent, base), base);

        expect(result.value).toEqual({ value: percent, isExact: true });
      }),
    );
  });
});

describe('calculatePercentChange', () => {
  test.each([
    ['an increase', '80', '100', '25', 'increase', '20'],
    ['a decrease', '100', '80', '-20', 'decrease', '20'],
    ['no change', '-7', '-7.0', '0', 'unchanged', '0'],
    ['an increase from a negative base', '-50', '25', '-150', 'increase', '75'],
    ['a decrease from a negative base', '-50', '-75', '50', 'decrease', '25'],
  ])('measures %s', (_name, base, newValue, percent, direction, magnitude) => {
    expect(calculatePercentChange(base, newValue).value).toEqual({
      percent: { value: percent, isExact: true },
      difference: { direction, magnitude },
    });
  });

  test('rejects a base of zero', () => {
    expect(calculatePercentChange('0', '5')).toEqual({ status: 'error', code: 'zeroBase' });
  });

  test('inverts applyPercent', () => {
    fc.assert(
      fc.property(percentArbitrary, decimalArbitrary, (percent, base) => {
        const { newValue } = applyPercent(base, percent, 'add');

        expect(calculatePercentChange(base, newValue).value.percent.value).toBe(percent);
      }),
    );
  });
});

describe('calculateDiscount', () => {
  test.each([
    ['pads to cents', '80', '25', 'USD', '60.00', '20.00'],
    ['rounds half a cent of savings up', '19.99', '50', 'USD', '9.99', '10.00'],
    ['rounds to whole yen', '999', '15', 'JPY', '849', '150'],
    ['keeps three decimals of a dinar', '1.255', '10', 'KWD', '1.129', '0.126'],
    ['allows 100 percent', '5', '100', 'USD', '0.00', '5.00'],
  ])('%s', (_name, price, percent, currency, finalPrice, savings) => {
    expect(calculateDiscount(price, percent, currency).value).toEqual({ finalPrice, savings });
  });

  test('rejects more than 100 percent', () => {
    expect(calculateDiscount('5', '100.01', 'USD').code).toBe('discountTooHigh');
  });

  test('gives amounts that add up to the price', () => {
    const priceArbitrary = fc.stringMatching(/^[1-9]\d{0,14}\.\d\d$/);
    fc.assert(
      fc.property(priceArbitrary, percentArbitrary, (price, percent) => {
        const { finalPrice, savings } = calculateDiscount(price, percent, 'USD').value;

        return new Fraction(finalPrice).add(savings).equals(price);
      }),
    );
  });
});

describe('applyPercent', () => {
  test.each([
    ['adds', '80', '15', 'add', '92', 'increase'],
    ['subtracts', '80', '15', 'subtract', '68', 'decrease'],
    ['lowers a negative base by adding', '-80', '15', 'add', '-92', 'decrease'],
  ])('%s', (_name, base, percent, operation, newValue, direction) => {
    expect(applyPercent(base, percent, operation)).toEqual({
      newValue,
      difference: { direction, magnitude: '12' },
    });
  });
});
