import { useCallback, useState } from 'react';

import { useLocalTime } from '../../../common/settings/useLocalTime';
import { updateDraft, type DraftEdit } from '../../../database/invoices/draftOperations';
import type { Draft } from '../../../domain/invoice/Invoice';
import { useInvoiceWrite } from './useInvoiceWrite';

/** Stores an edit at once, and resolves to whether that succeeded. */
export type EditDraft = (edit: DraftEdit) => Promise<boolean>;

/** A draft that is not `isStored` reaches the database with its first edit. */
export function useDraftEdit(
  draft: Draft,
  isStored: boolean,
): { editDraft: EditDraft; isSaved: boolean } {
  const getLocalTime = useLocalTime();
  const { runInvoiceWrite } = useInvoiceWrite();
  const [hasLastEditFailed, setHasLastEditFailed] = useState(false);
  const newDraft = isStored ? undefined : draft;

  const editDraft = useCallback<EditDraft>(
    async (edit) => {
      const savedId = await runInvoiceWrite((database) =>
        updateDraft(database, { invoiceId: draft.id, edit, newDraft, ...getLocalTime() }),
      );
      setHasLastEditFailed(savedId === null);
      return savedId !== null;
    },
    [draft.id, getLocalTime, newDraft, runInvoiceWrite],
  );

  return { editDraft, isSaved: isStored && !hasLastEditFailed };
}
