import fc from 'fast-check';

import { Decimal } from '../numbers/Decimal';
import { splitPlannedTime } from './splitPlannedTime';

function splitFactors(factors) {
  const [availability, performance, quality] = factors.map((factor) => new Decimal(factor));
  const oee = availability.times(performance).times(quality).dividedBy(10_000);
  return splitPlannedTime({ availability, performance, oee });
}

test('takes each loss from what the one before it leaves', () => {
  expect(splitFactors(['90', '80', '50'])).toEqual({
    availabilityLoss: '10',
    performanceLoss: '18',
    qualityLoss: '36',
    productive: '36',
  });
});

test('gives parts whose lengths add up to 100', () => {
  const percentArbitrary = fc.stringMatching(/^\d{1,2}\.\d{1,4}$/);
  fc.assert(
    fc.property(fc.tuple(percentArbitrary, percentArbitrary, percentArbitrary), (factors) => {
      const lengths = Object.values(splitFactors(factors)).map((part) => Decimal.abs(part));

      expect(Decimal.sum(...lengths).toFixed()).toBe('100');
    }),
  );
});
