import { calculateLoan } from '../../../domain/loan/calculateLoan';
import { createChartData } from './createChartData';

function getChartData(principal, annualRatePercent, monthCount) {
  const inputs = { mode: 'interest', principal, annualRatePercent, monthCount, currency: 'USD' };
  return createChartData(calculateLoan(inputs).value);
}

test.each([
  ['the principal', ['7500', '5', '12'], ['8000', '6000', '4000', '2000', '0']],
  ['interest above the principal', ['1000', '12', '360'], ['3000', '2000', '1000', '0']],
  [
    'a huge amount with exponents',
    ['300000000000000', '0', '12'],
    ['3e+14', '2e+14', '1e+14', '0'],
  ],
])('the axis covers %s', (_name, terms, expectedTicks) => {
  expect(getChartData(...terms).ticks).toEqual(expectedTicks);
});

test('the balance curve ends at zero when months are skipped', () => {
  expect(getChartData('100000', '5', '361').balancePoints.at(-1)).toEqual({ x: 1, y: 0 });
});
