import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createMoneyInputsArbitrary,
  sumMinorUnits,
} from '../../../test/moneyArbitraries';
import { calculateInvoiceTotals } from '../invoice/calculateInvoiceTotals';
import { calculateTax } from './calculateTax';

const taxInputs = createMoneyInputsArbitrary((amount) => ({
  mode: fc.constantFrom('add', 'extract'),
  amount,
  ratePercent: createDecimalArbitrary(3, 4),
}));

test.each`
  name                                | mode         | amount     | ratePercent | currency | expected
  ${'adds tax'}                       | ${'add'}     | ${'100'}   | ${'15'}     | ${'USD'} | ${'100.00 + 15.00 = 115.00'}
  ${'rounds a tie up'}                | ${'add'}     | ${'8180'}  | ${'9.975'}  | ${'USD'} | ${'8180.00 + 815.96 = 8995.96'}
  ${'extracts tax'}                   | ${'extract'} | ${'40'}    | ${'5'}      | ${'USD'} | ${'38.10 + 1.90 = 40.00'}
  ${'gives a tie to the net'}         | ${'extract'} | ${'0.03'}  | ${'20'}     | ${'USD'} | ${'0.03 + 0.00 = 0.03'}
  ${'accepts a zero rate'}            | ${'extract'} | ${'10'}    | ${'0'}      | ${'USD'} | ${'10.00 + 0.00 = 10.00'}
  ${'rounds yen to integers'}         | ${'add'}     | ${'995'}   | ${'10'}     | ${'JPY'} | ${'995 + 100 = 1095'}
  ${'keeps fils'}                     | ${'add'}     | ${'1.25'}  | ${'5'}      | ${'KWD'} | ${'1.250 + 0.063 = 1.313'}
  ${'rounds a refund away from zero'} | ${'add'}     | ${'-0.10'} | ${'5'}      | ${'USD'} | ${'-0.10 + -0.01 = -0.11'}
`('$name', ({ expected, ...inputs }) => {
  const { net, tax, gross } = calculateTax(inputs);

  expect(`${net} + ${tax} = ${gross}`).toBe(expected);
});

test('net and tax always add up to gross', () => {
  fc.assert(
    fc.property(taxInputs, (inputs) => {
      const { net, tax, gross } = calculateTax(inputs);

      expect(sumMinorUnits(net, tax)).toBe(sumMinorUnits(gross));
    }),
  );
});

test('extracting an added tax gives the amount back', () => {
  fc.assert(
    fc.property(taxInputs, (inputs) => {
      const { gross } = calculateTax({ ...inputs, mode: 'add' });

      expect(calculateTax({ ...inputs, mode: 'extract', amount: gross }).net).toBe(inputs.amount);
    }),
  );
});

test('the tax equals that of an invoice line', () => {
  fc.assert(
    fc.property(taxInputs, (inputs) => {
      const line = { quantity: '1', unitPrice: inputs.amount, taxPercent: inputs.ratePercent };
      const options = { pricesIncludeTax: inputs.mode === 'extract' };

      expect(calculateTax(inputs).tax).toBe(
        calculateInvoiceTotals([line], inputs.currency, options).taxAmount,
      );
    }),
  );
});
