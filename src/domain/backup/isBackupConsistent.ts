import type { IssuedInvoice } from '../invoice/Invoice';
import { Decimal } from '../numbers/Decimal';
import type { Backup } from './Backup';

function isSumOf(total: string, amounts: string[]): boolean {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)).equals(total);
}

function hasConsistentTotals({ lines, snapshot: { totals } }: IssuedInvoice): boolean {
  const taxAmounts = totals.taxRows.map(({ taxAmount }) => taxAmount);
  return (
    totals.lineTotals.length === lines.length &&
    isSumOf(totals.total, totals.lineTotals) &&
    isSumOf(totals.total, [totals.subtotal, totals.taxAmount]) &&
    isSumOf(totals.taxAmount, taxAmounts)
  );
}

/** Checks what a schema cannot: that identifiers are unique and that stored totals add up. */
export function isBackupConsistent({ preferences, history, invoices, reminders }: Backup): boolean {
  const issuedInvoices = invoices.filter((invoice) => invoice.status === 'issued');
  const lines = invoices.flatMap((invoice) => invoice.lines);
  const identifierLists = [
    ...[history, invoices, lines, reminders].map((records) => records.map(({ id }) => id)),
    preferences.map(({ key }) => key),
    issuedInvoices.map(({ number }) => number),
  ];
  return (
    identifierLists.every((identifiers) => new Set(identifiers).size === identifiers.length) &&
    issuedInvoices.every(hasConsistentTotals)
  );
}
