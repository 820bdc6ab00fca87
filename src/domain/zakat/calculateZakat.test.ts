import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createMoneyInputsArbitrary,
  sumMinorUnits,
} from '../../../test/moneyArbitraries';
import { calculateZakat } from './calculateZakat';

const DEFAULT_INPUTS = {
  cash: '10000',
  goldWeight: '0',
  goldKarats: '24',
  silverWeight: '0',
  tradeGoods: '0',
  receivables: '0',
  debts: '0',
  prices: { gold: '70', silver: '0' },
  priceUnit: 'gram',
  weightUnit: 'gram',
  nisabRule: 'lower',
  currency: 'USD',
};
const BOTH_PRICES = { gold: '70', silver: '1' };
const SILVER_PRICE = { gold: '0', silver: '1' };

const getAssessment = (inputs) => calculateZakat({ ...DEFAULT_INPUTS, ...inputs }).value;

test.each([
  ['only a gold price', {}, 'gold', '5950.00'],
  ['only a silver price', { prices: SILVER_PRICE }, 'silver', '595.00'],
  ['a lower silver threshold', { prices: BOTH_PRICES }, 'silver', '595.00'],
  ['a lower gold threshold', { prices: { gold: '70', silver: '11' } }, 'gold', '5950.00'],
  ['the gold rule', { prices: BOTH_PRICES, nisabRule: 'gold' }, 'gold', '5950.00'],
  [
    'the silver rule',
    { prices: { gold: '70', silver: '11' }, nisabRule: 'silver' },
    'silver',
    '6545.00',
  ],
  [
    'a price per troy ounce',
    { prices: { gold: '2000', silver: '0' }, priceUnit: 'troyOunce' },
    'gold',
    '5465.63',
  ],
])('selects the nisab for %s', (_name, inputs, metal, amount) => {
  expect(getAssessment(inputs).nisab).toEqual({ metal, amount });
});

test.each([
  ['cash above the nisab', {}, '250.00'],
  ['cash above the silver nisab', { cash: '1000', prices: SILVER_PRICE }, '25.00'],
  ['cash equal to the nisab', { cash: '5950' }, '148.75'],
  ['cash one cent below the nisab', { cash: '5949.99' }, '0.00'],
  ['trade goods and receivables', { tradeGoods: '3000', receivables: '1000' }, '350.00'],
  ['debts', { debts: '2000' }, '200.00'],
  ['debts above the assets', { debts: '20000' }, '0.00'],
  ['a rounding tie', { cash: '10000.20' }, '250.01'],
  ['three minor unit digits', { cash: '10000.20', currency: 'KWD' }, '250.005'],
])('calculates the zakat for %s', (_name, inputs, expectedZakat) => {
  expect(getAssessment(inputs).zakatDue).toBe(expectedZakat);
});

test.each([
  ['grams', {}, { gold: '700.00', silver: '10.00' }],
  ['tola', { weightUnit: 'tola' }, { gold: '8164.66', silver: '116.64' }],
  ['troy ounces', { weightUnit: 'troyOunce' }, { gold: '21772.43', silver: '311.03' }],
  ['18-karat gold beside pure silver', { goldKarats: '18' }, { gold: '525.00', silver: '10.00' }],
])('values %s', (_name, inputs, expectedValues) => {
  const holdings = { goldWeight: '10', silverWeight: '10', prices: BOTH_PRICES };

  expect(getAssessment({ ...holdings, ...inputs }).metalValues).toEqual(expectedValues);
});

test.each([
  ['no price', { prices: { gold: '0.00', silver: '0' } }, 'priceMissing'],
  ['gold held without its price', { goldWeight: '1', prices: SILVER_PRICE }, 'goldPriceMissing'],
  ['silver held without its price', { silverWeight: '1' }, 'silverPriceMissing'],
  ['the silver rule without its price', { nisabRule: 'silver' }, 'silverPriceMissing'],
  ['more than 24 karats', { goldKarats: '24.1' }, 'karatsOutOfRange'],
  ['zero karats', { goldKarats: '0' }, 'karatsOutOfRange'],
])('gives no figure for %s', (_name, inputs, code) => {
  expect(calculateZakat({ ...DEFAULT_INPUTS, ...inputs })).toEqual({ status: 'error', code });
});

test('the items always add up to the net assets and debts', () => {
  const zakatInputs = createMoneyInputsArbitrary((amount) => ({
    cash: amount,
    tradeGoods: amount,
    receivables: amount,
    debts: amount,
    goldWeight: createDecimalArbitrary(6, 6),
    silverWeight: createDecimalArbitrary(6, 6),
    weightUnit: fc.constantFrom('gram', 'tola', 'troyOunce'),
  }));
  fc.assert(
    fc.property(zakatInputs, (inputs) => {
      const { cash, tradeGoods, receivables, debts } = inputs;
      const { metalValues, netAssets } = getAssessment({ ...inputs, prices: BOTH_PRICES });

      expect(sumMinorUnits(netAssets, debts)).toBe(
        sumMinorUnits(cash, metalValues.gold, metalValues.silver, tradeGoods, receivables),
      );
    }),
  );
});
