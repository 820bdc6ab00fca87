import { getMinorUnitDigits } from '../money/currencies';
import type { LoanInputs } from './LoanInputs';
import { divideRounded, fromMinorUnits, toMinorUnits } from './minorUnits';

/** Converts an annual percentage to a monthly ratio: 12 months × 100 percent. */
export const MONTHLY_RATE_DIVISOR = '1200';

export interface ScheduleRow<Amount = string> {
  /** Starts at 1. */
  month: number;
  payment: Amount;
  principal: Amount;
  /** The part of `payment` that is interest or profit. */
  charge: Amount;
  /** The debt after `payment`. In a fixed-profit sale it includes the unpaid profit. */
  balance: Amount;
}

/** Amounts are integer minor units, which are exact and much faster than `Decimal` on Hermes. */
interface Terms {
  principal: bigint;
  regularPayment: bigint;
  monthCount: number;
}

/** The last month settles `amountOwed`, and no earlier payment exceeds it. */
function getPayment(month: number, amountOwed: bigint, terms: Terms): bigint {
  const isLastPayment = month === terms.monthCount || amountOwed < terms.regularPayment;
  return isLastPayment ? amountOwed : terms.regularPayment;
}

function listInterestRows(terms: Terms, annualRatePercent: string): ScheduleRow<bigint>[] {
  const [integerDigits = '', fractionDigits = ''] = annualRatePercent.split('.');
  const rateNumerator = BigInt(integerDigits + fractionDigits);
  const rateDenominator = BigInt(MONTHLY_RATE_DIVISOR + '0'.repeat(fractionDigits.length));
  const rows = [];
  let balance = terms.principal;
  for (let month = 1; balance > 0n; month += 1) {
    const charge = divideRounded(balance * rateNumerator, rateDenominator);
    const payment = getPayment(month, balance + charge, terms);
    const principal = payment - charge;
    balance -= principal;
    rows.push({ month, payment, principal, charge, balance });
  }
  return rows;
}

/** Rounds the profit that is still unpaid, so that the charges add up to exactly `profit`. */
function listFixedProfitRows(terms: Terms, profit: bigint): ScheduleRow<bigint>[] {
  const salePrice = terms.principal + profit;
  const rows = [];
  let balance = salePrice;
  let unpaidProfit = profit;
  for (let month = 1; balance > 0n; month += 1) {
    const payment = getPayment(month, balance, terms);
    balance -= payment;
    const charge = unpaidProfit - divideRounded(profit * balance, salePrice);
    unpaidProfit -= charge;
    rows.push({ month, payment, principal: payment - charge, charge, balance });
  }
  return rows;
}

/** Ends at a zero balance, which a `regularPayment` that was rounded up can reach early. */
export function createSchedule(inputs: LoanInputs, regularPayment: string): ScheduleRow[] {
  const { currency } = inputs;
  const terms = {
    principal: toMinorUnits(inputs.principal, currency),
    regularPayment: toMinorUnits(regularPayment, currency),
    monthCount: Number(inputs.monthCount),
  };
  const rows =
    inputs.mode === 'interest'
      ? listInterestRows(terms, inputs.annualRatePercent)
      : listFixedProfitRows(terms, toMinorUnits(inputs.profit, currency));
  const digitCount = getMinorUnitDigits(currency);
  return rows.map(({ month, payment, principal, charge, balance }) => ({
    month,
    payment: fromMinorUnits(payment, digitCount),
    principal: fromMinorUnits(principal, digitCount),
    charge: fromMinorUnits(charge, digitCount),
    balance: fromMinorUnits(balance, digitCount),
  }));
}
