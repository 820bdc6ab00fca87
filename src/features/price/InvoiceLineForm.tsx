import type { Database } from '@nozbe/watermelondb';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { QueryFailure } from '../../common/database/QueryFailure';
import { useDatabaseQuery } from '../../common/database/useDatabaseQuery';
import { useFormatters } from '../../common/formatting/useFormatters';
import { listDraftsInCurrency } from '../../database/invoices/draftLineOperations';
import { INVOICE_TABLE } from '../../database/invoices/InvoiceModel';
import { calculateInvoiceTotals } from '../../domain/invoice/calculateInvoiceTotals';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { ValueRow } from '../../ui/ValueRow';
import { DraftPicker } from './DraftPicker';
import { useAddInvoiceLine, type PricedItem } from './useAddInvoiceLine';

interface InvoiceLineFormProps {
  item: PricedItem;
  initialDescription: string;
  /** Selected at first, if it is still a draft in the item's currency. */
  initialInvoiceId: string | null;
  onChangeDescription: (description: string) => void;
  onAdded: (invoiceId: string) => void;
}

export function InvoiceLineForm({
  item,
  initialDescription,
  initialInvoiceId,
  onChangeDescription,
  onAdded,
}: InvoiceLineFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath, formatMoney, formatNumber, formatPercent } = useFormatters();
  const addInvoiceLine = useAddInvoiceLine(item);
  const descriptionInput = useRef<TextInput>(null);
  const [description, setDescription] = useState(initialDescription);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [selectedId, setSelectedId] = useState(initialInvoiceId);
  const [isAdding, setIsAdding] = useState(false);
  const { quantity, unitPrice, taxPercent, currency } = item;
  const query = useDatabaseQuery(
    INVOICE_TABLE,
    useCallback((database: Database) => listDraftsInCurrency(database, currency), [currency]),
  );
  const drafts = query.status === 'ok' ? query.value : [];
  const invoiceId = drafts.some(({ id }) => id === selectedId) ? selectedId : null;
  const amountText = formatMath(`${formatNumber(quantity)} × ${formatMoney(unitPrice, currency)}`);
  const taxText = t('invoices.taxRate', { percent: formatPercent(taxPercent) });

  function changeDescription(text: string) {
    setDescription(text);
    setErrorMessage(undefined);
    onChangeDescription(text);
  }

  async function submitLine() {
    if (description.trim() === '') {
      setErrorMessage(t('price.errors.descriptionMissing'));
      descriptionInput.current?.focus();
      return;
    }
    setIsAdding(true);
    const draftId = await addInvoiceLine(description.trim(), invoiceId);
    if (draftId === null) {
      setIsAdding(false);
    } else {
      onAdded(draftId);
    }
  }

  return (
    <>
      <RowGroup>
        <TextField
          ref={descriptionInput}
          label={t('invoices.description')}
          placeholder={t('price.descriptionPlaceholder')}
          value={description}
          onChangeText={changeDescription}
          errorMessage={errorMessage}
          autoFocus={description === ''}
          returnKeyType="done"
        />
        <ValueRow
          label={`${amountText} · ${taxText}`}
          value={formatMoney(calculateInvoiceTotals([item], currency).total, currency)}
        />
      </RowGroup>
      <DraftPicker
        currency={currency}
        drafts={drafts}
        selectedId={invoiceId}
        onSelect={setSelectedId}
      />
      {query.status === 'error' && <QueryFailure onRetry={query.retry} />}
      <Button label={t('invoices.addItem')} isBusy={isAdding} onPress={submitLine} />
    </>
  );
}
