import type { Database } from '@nozbe/watermelondb';
import { useCallback, useState, type ReactElement } from 'react';

import { QueryFailure } from '../../common/database/QueryFailure';
import { useDatabaseQuery } from '../../common/database/useDatabaseQuery';
import type { StackScreenProps } from '../../common/routes/routes';
import { useLocalTime } from '../../common/settings/useLocalTime';
import { createRecordId, prepareDraft } from '../../database/invoices/draftOperations';
import { INVOICE_TABLE } from '../../database/invoices/InvoiceModel';
import { readInvoice } from '../../database/invoices/invoiceOperations';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { DraftEditor } from './editor/DraftEditor';
import { IssuedInvoiceView } from './editor/IssuedInvoiceView';

export function InvoiceEditorScreen({ route }: StackScreenProps<'InvoiceEditor'>): ReactElement {
  const getLocalTime = useLocalTime();
  const [newDraftId] = useState(createRecordId);
  const invoiceId = route.params?.invoiceId ?? newDraftId;
  const runQuery = useCallback(
    async (database: Database) => {
      const storedInvoice = await readInvoice(database, invoiceId);
      return {
        invoice: storedInvoice ?? (await prepareDraft(database, invoiceId, getLocalTime())),
        isStored: storedInvoice !== null,
      };
    },
    [getLocalTime, invoiceId],
  );
  const query = useDatabaseQuery(INVOICE_TABLE, runQuery);

  if (query.status !== 'ok') {
    return (
      <ToolScreen title="">
        {query.status === 'error' && <QueryFailure onRetry={query.retry} />}
      </ToolScreen>
    );
  }
  const { invoice, isStored } = query.value;
  if (invoice.status === 'issued') {
    return <IssuedInvoiceView invoice={invoice} />;
  }
  return (
    <DraftEditor
      key={invoice.id}
      draft={invoice}
      isStored={isStored}
      receivedPrice={route.params?.receivedValue}
    />
  );
}
