/** The highest sequence value that Settings accepts. */
export const MAX_INVOICE_SEQUENCE = 999_999_999;

export const INVOICE_NUMBER_PATTERN = /^INV-\d{4}-\d{4,10}$/;

/** Returns "INV-2027-0001" for an `issueDate` in 2027 and `sequence` 1. */
export function formatInvoiceNumber(issueDate: string, sequence: number): string {
  return `INV-${issueDate.slice(0, 4)}-${String(sequence).padStart(4, '0')}`;
}

export function getInvoiceSequence(invoiceNumber: string): number {
  return Number(invoiceNumber.split('-')[2]);
}
