import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createMoneyInputsArbitrary,
  sumMinorUnits,
} from '../../../test/moneyArbitraries';
import { calculatePrice } from './calculatePrice';

const DEFAULT_INPUTS = {
  mode: 'markup',
  unitCost: '80',
  extraCosts: '0',
  quantity: '1',
  profitPercent: '25',
  taxPercent: '0',
  currency: 'USD',
};

const getPricing = (inputs) => calculatePrice({ ...DEFAULT_INPUTS, ...inputs }).value;

test.each([
  ['a markup', { mode: 'markup', profitPercent: '20' }, '96.00'],
  ['a margin', { mode: 'margin', profitPercent: '20' }, '100.00'],
  [
    'extra costs shared by the batch',
    { unitCost: '76', extraCosts: '200', quantity: '50' },
    '100.00',
  ],
  ['a fractional quantity', { unitCost: '4', extraCosts: '10', quantity: '2.5' }, '10.00'],
  [
    'a tie from a repeating cost',
    { unitCost: '0', extraCosts: '1', quantity: '3', profitPercent: '51.5' },
    '0.51',
  ],
  ['yen', { unitCost: '99', currency: 'JPY' }, '124'],
  ['a negative margin', { mode: 'margin', profitPercent: '-25' }, '64.00'],
])('prices %s', (_name, inputs, expectedPrice) => {
  expect(getPricing(inputs).unit.net).toBe(expectedPrice);
});

test.each([
  ['a margin of 100 percent', { mode: 'margin', profitPercent: '100' }, 'marginTooHigh'],
  ['a markup that makes the price negative', { profitPercent: '-100.01' }, 'markupTooLow'],
  ['a quantity below 1', { quantity: '0.999' }, 'quantityTooLow'],
])('rejects %s', (_name, inputs, code) => {
  expect(calculatePrice({ ...DEFAULT_INPUTS, ...inputs })).toEqual({ status: 'error', code });
});

test('splits a unit into cost, profit and tax', () => {
  expect(getPricing({ taxPercent: '15' }).unit).toEqual({
    cost: '80.00',
    profit: '20.00',
    net: '100.00',
    tax: '15.00',
    gross: '115.00',
  });
});

describe('when 0.142857 is rounded to a price of 0.14', () => {
  const inputs = {
    mode: 'margin',
    unitCost: '0.10',
    profitPercent: '30',
    quantity: '1000',
    taxPercent: '15',
  };

  test('the total profit comes from the rounded price', () => {
    expect(getPricing(inputs).batch.profit).toBe('40.00');
  });

  test('the margin and markup come from the rounded price', () => {
    expect(getPricing(inputs)).toMatchObject({ marginPercent: '28.57', markupPercent: '40' });
  });

  test('the batch tax is rounded once, as on an invoice', () => {
    expect(getPricing(inputs).batch.tax).toBe('21.00');
  });
});

test('a loss is a negative profit', () => {
  expect(getPricing({ profitPercent: '-10' }).unit.profit).toBe('-8.00');
});

test('a zero cost has no markup', () => {
  expect(getPricing({ unitCost: '0' }).markupPercent).toBeNull();
});

test('a zero price has no margin', () => {
  expect(getPricing({ profitPercent: '-100' }).marginPercent).toBeNull();
});

test.each(['unit', 'batch'])('cost, profit and tax of the %s always add up', (scope) => {
  const priceInputs = createMoneyInputsArbitrary((amount) => ({
    mode: fc.constantFrom('markup', 'margin'),
    unitCost: createDecimalArbitrary(15, 6),
    extraCosts: amount,
    quantity: createDecimalArbitrary(6, 3).map((digits) => `1${digits}`),
    profitPercent: createDecimalArbitrary(2, 4),
    taxPercent: createDecimalArbitrary(2, 4),
  }));
  fc.assert(
    fc.property(priceInputs, (inputs) => {
      const { cost, profit, tax, gross } = getPricing(inputs)[scope];

      expect(sumMinorUnits(cost, profit, tax)).toBe(sumMinorUnits(gross));
    }),
  );
});
