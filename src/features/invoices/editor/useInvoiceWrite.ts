import type { Database } from '@nozbe/watermelondb';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '../../../common/database/useDatabaseWrite';
import type { DraftErrorCode } from '../../../database/invoices/draftOperations';
import type { IssueErrorCode } from '../../../database/invoices/issueInvoice';
import { MAX_LINE_COUNT } from '../../../domain/invoice/Invoice';
import type { Result } from '../../../domain/Result';
import { useToast } from '../../../ui/overlays/ToastContext';

type InvoiceErrorCode = DraftErrorCode | IssueErrorCode;

interface InvoiceWrite {
  showError: (code: InvoiceErrorCode) => void;
  /** Resolves to the operation's value, or to null after reporting its failure or refusal. */
  runInvoiceWrite: (
    operation: (database: Database) => Promise<Result<string, InvoiceErrorCode>>,
  ) => Promise<string | null>;
}

export function useInvoiceWrite(): InvoiceWrite {
  const { t } = useTranslation();
  const runWrite = useDatabaseWrite();
  const showToast = useToast();

  const showError = useCallback(
    (code: InvoiceErrorCode) =>
      showToast({
        message: t(`invoices.errors.${code}`, { limit: MAX_LINE_COUNT }),
        isError: true,
      }),
    [showToast, t],
  );

  const runInvoiceWrite = useCallback<InvoiceWrite['runInvoiceWrite']>(
    async (operation) => {
      const write = await runWrite(operation);
      if (write.status === 'error') {
        return null;
      }
      const result = write.value;
      if (result.status === 'error') {
        showError(result.code);
        return null;
      }
      return result.value;
    },
    [runWrite, showError],
  );

  return { showError, runInvoiceWrite };
}
