import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '../../common/database/useDatabaseWrite';
import { useFormatters } from '../../common/formatting/useFormatters';
import { NumberFieldRow } from '../../common/number-input/NumberFieldRow';
import { useNumberField } from '../../common/number-input/useNumberField';
import { useSettings } from '../../common/settings/SettingsContext';
import { useLocalTime } from '../../common/settings/useLocalTime';
import { raiseInvoiceSequence } from '../../database/invoices/invoiceOperations';
import { formatInvoiceNumber, MAX_INVOICE_SEQUENCE } from '../../domain/invoice/invoiceNumbers';
import { getLocalDate } from '../../domain/invoice/LocalTime';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { ValueRow } from '../../ui/ValueRow';

function NextNumberForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { nextInvoiceSequence } = useSettings();
  const getLocalTime = useLocalTime();
  const runWrite = useDatabaseWrite();
  const field = useNumberField(String(nextInvoiceSequence), { maxFractionDigits: 0 });
  const sequence = Number(field.value);
  const isValid = sequence >= nextInvoiceSequence && sequence <= MAX_INVOICE_SEQUENCE;
  const rangeMessage = t('invoices.errors.nextNumberRange', {
    min: formatNumber(String(nextInvoiceSequence)),
    max: formatNumber(String(MAX_INVOICE_SEQUENCE)),
  });
  const number = formatInvoiceNumber(getLocalDate(getLocalTime()), sequence);

  async function saveSequence() {
    const { status } = await runWrite((database) => raiseInvoiceSequence(database, sequence));
    if (status === 'ok') {
      onDone();
    }
  }

  return (
    <>
      <RowGroup>
        <NumberFieldRow
          label={t('invoices.number')}
          field={field}
          autoFocus
          selectTextOnFocus
          errorMessage={isValid || field.isEmpty ? undefined : rangeMessage}
          hint={isValid ? t('invoices.nextNumberHint', { number }) : rangeMessage}
        />
      </RowGroup>
      <Button label={t('common.save')} isDisabled={!isValid} onPress={saveSequence} />
    </>
  );
}

export function NextInvoiceNumberRow(): ReactElement {
  const { t } = useTranslation();
  const { nextInvoiceSequence } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={t('invoices.nextNumber')}
        value={String(nextInvoiceSequence)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('invoices.nextNumber')} onClose={() => setIsOpen(false)}>
          <NextNumberForm onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
