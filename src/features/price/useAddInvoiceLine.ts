import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '../../common/database/useDatabaseWrite';
import { useStackNavigation } from '../../common/routes/routes';
import { useLocalTime } from '../../common/settings/useLocalTime';
import { addLineToDraft } from '../../database/invoices/draftLineOperations';
import { MAX_LINE_COUNT } from '../../domain/invoice/Invoice';
import { useToast } from '../../ui/overlays/ToastContext';

/** All that an invoice receives of a pricing. It holds no cost. */
export interface PricedItem {
  quantity: string;
  unitPrice: string;
  taxPercent: string;
  currency: string;
}

type AddInvoiceLine = (description: string, invoiceId: string | null) => Promise<string | null>;

/**
 * Returns `addInvoiceLine`, which adds `item` to a draft, or to a new one for a null `invoiceId`.
 * It shows a toast that can open the draft, and resolves to the draft's ID or, on failure, to null.
 */
export function useAddInvoiceLine({ currency, ...amounts }: PricedItem): AddInvoiceLine {
  const { t } = useTranslation();
  const getLocalTime = useLocalTime();
  const navigation = useStackNavigation();
  const runWrite = useDatabaseWrite();
  const showToast = useToast();

  return async (description, invoiceId) => {
    const line = { ...amounts, description };
    const write = await runWrite((database) =>
      addLineToDraft(database, { invoiceId, currency, line, ...getLocalTime() }),
    );
    if (write.status === 'error') {
      return null;
    }
    const addition = write.value;
    if (addition.status === 'error') {
      const message = t(`invoices.errors.${addition.code}`, { limit: MAX_LINE_COUNT });
      showToast({ message, isError: true });
      return null;
    }
    const openDraft = () => navigation.navigate('InvoiceEditor', { invoiceId: addition.value });
    showToast({
      message: t('price.itemAdded'),
      action: { label: t('price.openDraft'), onPress: openDraft },
    });
    return addition.value;
  };
}
