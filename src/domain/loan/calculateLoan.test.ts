import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createMoneyInputsArbitrary,
  sumMinorUnits,
} from '../../../test/moneyArbitraries';
import { calculateLoan } from './calculateLoan';

function calculateInterestLoan(principal, annualRatePercent, monthCount, currency = 'USD') {
  return calculateLoan({ mode: 'interest', principal, annualRatePercent, monthCount, currency });
}

test.each`
  name                  | terms                              | regularPayment | lastPayment  | totalCharge
  ${'a mortgage'}       | ${['427500', '3.875', '360']}      | ${'2010.26'}   | ${'2012.53'} | ${'296195.87'}
  ${'a car loan'}       | ${['100000', '9.99', '36']}        | ${'3226.25'}   | ${'3226.25'} | ${'16145.00'}
  ${'a zero rate'}      | ${['1000', '0', '600']}            | ${'1.67'}      | ${'1.34'}    | ${'0.00'}
  ${'the longest term'} | ${['100000', '5', '1200']}         | ${'419.52'}    | ${'519.87'}  | ${'403524.35'}
  ${'a rounding tie'}   | ${['6', '1', '1']}                 | ${'6.01'}      | ${'6.01'}    | ${'0.01'}
  ${'yen'}              | ${['1000000', '1.5', '12', 'JPY']} | ${'84012'}     | ${'84011'}   | ${'8143'}
  ${'dinars'}           | ${['5000', '4.25', '24', 'KWD']}   | ${'217.681'}   | ${'217.690'} | ${'224.353'}
`('calculates the payments for $name', ({ terms, regularPayment, lastPayment, totalCharge }) => {
  expect(calculateInterestLoan(...terms).value).toMatchObject({
    regularPayment,
    lastPayment,
    totalCharge,
  });
});

test('a payment that was rounded down adds no month', () => {
  expect(calculateInterestLoan('427500', '3.875', '360').value.schedule).toHaveLength(360);
});

test('a payment that was rounded up can end the schedule early', () => {
  expect(calculateInterestLoan('1000', '0', '600').value.schedule).toHaveLength(599);
});

test('charges each month’s interest on the remaining balance', () => {
  expect(calculateInterestLoan('1000', '12', '3').value.schedule).toEqual([
    { month: 1, payment: '340.02', principal: '330.02', charge: '10.00', balance: '669.98' },
    { month: 2, payment: '340.02', principal: '333.32', charge: '6.70', balance: '336.66' },
    { month: 3, payment: '340.03', principal: '336.66', charge: '3.37', balance: '0.00' },
  ]);
});

test('spreads a fixed profit over equal instalments', () => {
  const inputs = {
    mode: 'fixedProfit',
    principal: '1000',
    profit: '100',
    monthCount: '3',
    currency: 'USD',
  };

  expect(calculateLoan(inputs).value.schedule).toEqual([
    { month: 1, payment: '366.67', principal: '333.34', charge: '33.33', balance: '733.33' },
    { month: 2, payment: '366.67', principal: '333.33', charge: '33.34', balance: '366.66' },
    { month: 3, payment: '366.66', principal: '333.33', charge: '33.33', balance: '0.00' },
  ]);
});

test.each([
  ['zero months', ['1000', '5', '0'], 'termOutOfRange'],
  ['1,201 months', ['1000', '5', '1201'], 'termOutOfRange'],
  ['part of a month', ['1000', '5', '1.5'], 'termOutOfRange'],
  ['a zero principal', ['0', '5', '12'], 'principalMissing'],
  ['a payment that rounds to zero', ['1', '0', '600'], 'paymentTooSmall'],
])('rejects %s', (_name, terms, code) => {
  expect(calculateInterestLoan(...terms)).toEqual({ status: 'error', code });
});

describe.each(['interest', 'fixedProfit'])('every %s schedule', (mode) => {
  const loanInputs = createMoneyInputsArbitrary((amount) => ({
    mode: fc.constant(mode),
    principal: amount,
    profit: amount,
    annualRatePercent: createDecimalArbitrary(4, 3),
    monthCount: fc.integer({ min: 1, max: 1200 }).map(String),
  }));

  function assertForEveryPlan(checkPlan) {
    fc.assert(
      fc.property(loanInputs, (inputs) => {
        const outcome = calculateLoan(inputs);
        fc.pre(outcome.status === 'ok');
        checkPlan(outcome.value, inputs);
      }),
    );
  }

  const sumColumn = (schedule, column) => sumMinorUnits(...schedule.map((row) => row[column]));

  test('ends at a zero balance', () => {
    assertForEveryPlan(({ schedule }) => expect(schedule.at(-1).balance).toMatch(/^0(\.0+)?$/));
  });

  test('ends within its term', () => {
    assertForEveryPlan(({ schedule }, { monthCount }) =>
      expect(schedule.length).toBeLessThanOrEqual(Number(monthCount)),
    );
  });

  test('repays exactly the principal', () => {
    assertForEveryPlan(({ schedule }, { principal }) =>
      expect(sumColumn(schedule, 'principal')).toBe(sumMinorUnits(principal)),
    );
  });

  test('has charges that add up to the total charge', () => {
    assertForEveryPlan(({ schedule, totalCharge }) =>
      expect(sumColumn(schedule, 'charge')).toBe(sumMinorUnits(totalCharge)),
    );
  });

  test('has payments that add up to the total paid', () => {
    assertForEveryPlan(({ schedule, totalPaid }) =>
      expect(sumColumn(schedule, 'payment')).toBe(sumMinorUnits(totalPaid)),
    );
  });

  test('has no negative amount, so no payment exceeds the debt', () => {
    assertForEveryPlan(({ schedule }) => expect(JSON.stringify(schedule)).not.toContain('-'));
  });

  test('has equal payments before the last', () => {
    assertForEveryPlan(({ schedule, regularPayment }) =>
      expect(schedule.slice(0, -1).filter(({ payment }) => payment !== regularPayment)).toEqual([]),
    );
  });
});
