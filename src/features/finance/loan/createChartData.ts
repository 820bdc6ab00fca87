import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import { Decimal } from '../../../domain/numbers/Decimal';

const MAX_INTERVAL_COUNT = 5;
const MAX_POINT_COUNT = 60;

/** A larger tick takes an exponent, so that its label leaves room for the plot. */
const MAX_PLAIN_TICK_EXPONENT = 11;

/** Both coordinates run from 0 to 1: the start to the last month, and zero to the top tick. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartData {
  /** Round amounts for the vertical axis, from the top down to zero. */
  ticks: string[];
  balancePoints: ChartPoint[];
  /** The interest or profit paid so far. */
  chargePoints: ChartPoint[];
}

/** The interval is 1, 2 or 5 times a power of ten. */
function listTicks(maxAmount: Decimal): string[] {
  const minInterval = maxAmount.dividedBy(MAX_INTERVAL_COUNT);
  const candidates = [1, 2, 5, 10].map((factor) => new Decimal(`${factor}e${minInterval.e}`));
  const interval = Decimal.min(
    ...candidates.filter((value) => value.greaterThanOrEqualTo(minInterval)),
  );
  const intervalCount = maxAmount.dividedBy(interval).ceil().toNumber();
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const tick = interval.times(intervalCount - index);
    return tick.e > MAX_PLAIN_TICK_EXPONENT ? tick.toExponential() : tick.toFixed();
  });
}

/** Amounts become numbers here only to position the curves. */
export function createChartData({
  openingBalance,
  totalCharge,
  schedule,
}: RepaymentPlan): ChartData {
  const ticks = listTicks(Decimal.max(openingBalance, totalCharge));
  const axisMaximum = Number(ticks[0]);
  const monthInterval = Math.ceil(schedule.length / MAX_POINT_COUNT);
  const balancePoints = [{ x: 0, y: Number(openingBalance) / axisMaximum }];
  const chargePoints = [{ x: 0, y: 0 }];
  let chargePaid = 0;
  for (const { month, charge, balance } of schedule) {
    chargePaid += Number(charge);
    if (month % monthInterval === 0 || month === schedule.length) {
      const x = month / schedule.length;
      balancePoints.push({ x, y: Number(balance) / axisMaximum });
      chargePoints.push({ x, y: chargePaid / axisMaximum });
    }
  }
  return { ticks, balancePoints, chargePoints };
}
