import { toMoneyString } from '../money/roundMoney';
import { Decimal } from '../numbers/Decimal';
import type { Result } from '../Result';
import { createSchedule, MONTHLY_RATE_DIVISOR, type ScheduleRow } from './createSchedule';
import type { LoanInputs } from './LoanInputs';

export const MAX_MONTH_COUNT = 1200;

/** Fewer than `Decimal` keeps, which turns 6.00499…9 back into the tie 6.005 that it stands for. */
const RELIABLE_DIGIT_COUNT = 50;

export interface RepaymentPlan {
  /** The amount of every payment but the last. */
  regularPayment: string;
  lastPayment: string;
  /** The debt before the first payment. */
  openingBalance: string;
  /** The sum of the schedule's interest or profit. */
  totalCharge: string;
  totalPaid: string;
  schedule: ScheduleRow[];
}

type LoanErrorCode = 'termOutOfRange' | 'principalMissing' | 'paymentTooSmall';

function calculateUnroundedPayment(inputs: LoanInputs, openingBalance: Decimal): Decimal {
  if (inputs.mode === 'fixedProfit' || new Decimal(inputs.annualRatePercent).isZero()) {
    return openingBalance.dividedBy(inputs.monthCount);
  }
  const monthlyRate = new Decimal(inputs.annualRatePercent).dividedBy(MONTHLY_RATE_DIVISOR);
  const discountFactor = monthlyRate.plus(1).toPower(-Number(inputs.monthCount));
  return openingBalance
    .times(monthlyRate)
    .dividedBy(new Decimal(1).minus(discountFactor))
    .toSignificantDigits(RELIABLE_DIGIT_COUNT);
}

export function calculateLoan(inputs: LoanInputs): Result<RepaymentPlan, LoanErrorCode> {
  const { principal, currency } = inputs;
  const monthCount = Number(inputs.monthCount);
  if (!Number.isInteger(monthCount) || monthCount < 1 || monthCount > MAX_MONTH_COUNT) {
    return { status: 'error', code: 'termOutOfRange' };
  }
  if (new Decimal(principal).isZero()) {
    return { status: 'error', code: 'principalMissing' };
  }
  const openingBalance = Decimal.sum(principal, inputs.mode === 'fixedProfit' ? inputs.profit : 0);
  const regularPayment = toMoneyString(calculateUnroundedPayment(inputs, openingBalance), currency);
  if (new Decimal(regularPayment).isZero()) {
    return { status: 'error', code: 'paymentTooSmall' };
  }

  const schedule = createSchedule(inputs, regularPayment);
  const lastPayment = schedule.at(-1)?.payment ?? regularPayment;
  const totalPaid = new Decimal(regularPayment).times(schedule.length - 1).plus(lastPayment);
  return {
    status: 'ok',
    value: {
      regularPayment,
      lastPayment,
      openingBalance: toMoneyString(openingBalance, currency),
      totalCharge: toMoneyString(totalPaid.minus(principal), currency),
      totalPaid: toMoneyString(totalPaid, currency),
      schedule,
    },
  };
}
