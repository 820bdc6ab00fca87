import * as fc from 'fast-check';

import { calculateInvoiceTotals } from './calculateInvoiceTotals';
import { calculatePriceWithTax } from './calculatePriceWithTax';

const createLine = (quantity, unitPrice, taxPercent, discountPercent) => ({
  quantity,
  unitPrice,
  taxPercent,
  discountPercent,
});

test.each([
  [
    'a tax that ends in half a cent',
    createLine('1', '8180.00', '9.975'),
    'USD',
    ['8180.00', '815.96', '8995.96'],
  ],
  [
    'a discount, rounded once',
    createLine('16', '348.35', '22', '4'),
    'EUR',
    ['5350.66', '1177.14', '6527.80'],
  ],
  ['a currency without a minor unit', createLine('3', '33.5', '10'), 'JPY', ['101', '10', '111']],
  [
    'a currency with three decimals',
    createLine('1', '1.2345', '0'),
    'KWD',
    ['1.235', '0.000', '1.235'],
  ],
  [
    'a refund, rounded away from zero',
    createLine('1', '-1.005', '0'),
    'USD',
    ['-1.01', '0.00', '-1.01'],
  ],
  ['a refund that rounds to zero', createLine('1', '-0.001', '0'), 'USD', ['0.00', '0.00', '0.00']],
  ['a withdrawn currency', createLine('2', '5', '20'), 'BGN', ['10.00', '2.00', '12.00']],
])('totals a line with %s', (_name, line, currency, [subtotal, taxAmount, total]) => {
  expect(calculateInvoiceTotals([line], currency)).toMatchObject({ subtotal, taxAmount, total });
});

test.each([
  ['40.00', '5', '38.10', '1.90'],
  ['10.00', '15', '8.70', '1.30'],
])('splits %s including %s percent into %s and %s', (total, taxPercent, subtotal, taxAmount) => {
  const totals = calculateInvoiceTotals([createLine('1', total, taxPercent)], 'USD', {
    pricesIncludeTax: true,
  });

  expect(totals).toMatchObject({ subtotal, taxAmount, total });
});

test('gives one tax row for each rate, however the rate was typed', () => {
  const lines = [
    createLine('1', '100', '19'),
    createLine('1', '10', '7'),
    createLine('1', '200', '19.0'),
  ];

  expect(calculateInvoiceTotals(lines, 'EUR').taxRows).toEqual([
    { taxPercent: '7', netAmount: '10.00', taxAmount: '0.70' },
    { taxPercent: '19', netAmount: '300.00', taxAmount: '57.00' },
  ]);
});

test.each([
  ['quantity', { quantity: '3' }, 'USD', false, '36.00'],
  ['unit price', { unitPrice: '20' }, 'USD', false, '48.00'],
  ['tax rate', { taxPercent: '10' }, 'USD', false, '22.00'],
  ['discount', { discountPercent: '50' }, 'USD', false, '12.00'],
  ['currency', {}, 'JPY', false, '24'],
  ['tax mode', {}, 'USD', true, '20.00'],
])(
  'recalculates a cached line for another %s',
  (_name, changes, currency, pricesIncludeTax, expected) => {
    const line = createLine('2', '10', '20', '0');
    calculateInvoiceTotals([line], 'USD');

    const totals = calculateInvoiceTotals([{ ...line, ...changes }], currency, {
      pricesIncludeTax,
    });

    expect(totals.total).toBe(expected);
  },
);

test.each([
  ['1', '14.19'],
  ['50', '14.191'],
])('the price with tax of %s × 12.34 at 15 percent is %s', (quantity, expected) => {
  expect(calculatePriceWithTax(createLine(quantity, '12.34', '15'), 'USD')).toBe(expected);
});

describe('for any lines', () => {
  const createDecimalArbitrary = (min, max) =>
    fc.bigInt({ min, max }).map((value) => `${value}e-3`);
  const lineArbitrary = fc.record({
    quantity: createDecimalArbitrary(1n, 10n ** 7n),
    unitPrice: createDecimalArbitrary(-(10n ** 9n), 10n ** 12n),
    taxPercent: fc.constantFrom('0', '5', '9.975', '15', '22'),
    discountPercent: createDecimalArbitrary(0n, 100_000n),
  });
  const currencyArbitrary = fc.constantFrom('JPY', 'USD', 'KWD');
  const totalsArbitrary = fc
    .tuple(
      fc.array(lineArbitrary),
      currencyArbitrary,
      fc.record({ pricesIncludeTax: fc.boolean() }),
    )
    .map((parameters) => calculateInvoiceTotals(...parameters));
  const sumMinorUnits = (amounts) =>
    amounts.reduce((sum, amount) => sum + BigInt(amount.replace('.', '')), 0n);

  test.each([
    ['the line totals', 'total', (totals) => totals.lineTotals],
    ['the subtotal and the tax', 'total', (totals) => [totals.subtotal, totals.taxAmount]],
    ['the tax rows', 'taxAmount', (totals) => totals.taxRows.map((row) => row.taxAmount)],
    ['the tax bases', 'subtotal', (totals) => totals.taxRows.map((row) => row.netAmount)],
  ])('%s add up to %s', (_name, sumKey, listAmounts) => {
    fc.assert(
      fc.property(totalsArbitrary, (totals) => {
        expect(sumMinorUnits(listAmounts(totals))).toBe(sumMinorUnits([totals[sumKey]]));
      }),
    );
  });

  test('the price with tax gives the same line total', () => {
    fc.assert(
      fc.property(lineArbitrary, currencyArbitrary, (line, currency) => {
        const unitPrice = calculatePriceWithTax(line, currency);

        const totals = calculateInvoiceTotals([{ ...line, unitPrice }], currency, {
          pricesIncludeTax: true,
        });

        expect(totals.total).toBe(calculateInvoiceTotals([line], currency).total);
      }),
    );
  });
});
