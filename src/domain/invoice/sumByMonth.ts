import { Decimal } from '../numbers/Decimal';
import type { InvoiceSummary } from './Invoice';
import { padAmount } from '../money/padAmount';

export interface MonthTotal {
  /** "2027-01" */
  month: string;
  currency: string;
  total: string;
}

export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

/** Returns one total for each month and currency, with as many decimals as its invoices have. */
export function sumByMonth(
  invoices: readonly Pick<InvoiceSummary, 'issueDate' | 'currency' | 'total'>[],
): MonthTotal[] {
  const monthTotals = new Map<string, MonthTotal>();
  for (const { issueDate, currency, total } of invoices) {
    const month = getMonth(issueDate);
    const sum = new Decimal(monthTotals.get(month + currency)?.total ?? 0).plus(total);
    monthTotals.set(month + currency, { month, currency, total: padAmount(sum, total) });
  }
  return [...monthTotals.values()].sort((first, second) =>
    first.currency < second.currency ? -1 : 1,
  );
}
