import type { ReactElement } from 'react';

export function NextInvoiceNumberRow(): ReactElement | null {
  return null;
}
