import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { InvoiceLineForm } from './InvoiceLineForm';
import type { PricedItem } from './useAddInvoiceLine';

/** Opens the sheet that adds `item` to a draft invoice. A null `item` disables the button. */
export function AddToInvoiceButton({ item }: { item: PricedItem | null }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A copy is kept here, so that closing the sheet to adjust the price loses no typed text.
  const [description, setDescription] = useState('');
  // Items that are priced in a row usually belong to one invoice.
  const [lastInvoiceId, setLastInvoiceId] = useState<string | null>(null);

  function finishAddition(invoiceId: string) {
    setIsSheetOpen(false);
    setDescription('');
    setLastInvoiceId(invoiceId);
  }

  return (
    <>
      <Button
        label={t('price.addToInvoice')}
        icon={ReceiptText}
        isDisabled={item === null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && item && (
        <Sheet title={t('price.addToInvoice')} onClose={() => setIsSheetOpen(false)}>
          <InvoiceLineForm
            item={item}
            initialDescription={description}
            initialInvoiceId={lastInvoiceId}
            onChangeDescription={setDescription}
            onAdded={finishAddition}
          />
        </Sheet>
      )}
    </>
  );
}
