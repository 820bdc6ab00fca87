import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { calculateInvoiceTotals } from '../../domain/invoice/calculateInvoiceTotals';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { ValueRow } from '../../ui/ValueRow';
import { DraftOptions } from './DraftOptions';
import { useAddInvoiceLine, type PricedItem } from './useAddInvoiceLine';

interface InvoiceLineFormProps {
  item: PricedItem;
  initialDescription: string;
  onChangeDescription: (description: string) => void;
  onAdded: () => void;
}

export function InvoiceLineForm({
  item,
  initialDescription,
  onChangeDescription,
  onAdded,
}: InvoiceLineFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath, formatMoney, formatNumber, formatPercent } = useFormatters();
  const addInvoiceLine = useAddInvoiceLine(item);
  const [description, setDescription] = useState(initialDescription);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [invoiceId, setInvoiceId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const { quantity, unitPrice, taxPercent, currency } = item;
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
      return;
    }
    setIsAdding(true);
    if (await addInvoiceLine(description.trim(), invoiceId)) {
      onAdded();
    } else {
      setIsAdding(false);
    }
  }

  return (
    <>
      <RowGroup>
        <TextField
          label={t('invoices.description')}
          placeholder={t('price.descriptionPlaceholder')}
          value={description}
          onChangeText={changeDescription}
          errorMessage={errorMessage}
          returnKeyType="done"
        />
        <ValueRow
          label={`${amountText} · ${taxText}`}
          value={formatMoney(calculateInvoiceTotals([item], currency).total, currency)}
        />
      </RowGroup>
      <DraftOptions currency={currency} selectedId={invoiceId} onSelect={setInvoiceId} />
      <Button label={t('invoices.addItem')} isBusy={isAdding} onPress={submitLine} />
    </>
  );
}
