import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '../../../common/database/useDatabaseWrite';
import { useStackNavigation } from '../../../common/routes/routes';
import { useLocalTime } from '../../../common/settings/useLocalTime';
import { deleteInvoice, duplicateInvoice } from '../../../database/invoices/invoiceOperations';
import type { Invoice } from '../../../domain/invoice/Invoice';
import { ActionRow } from '../../../ui/ActionRow';
import { RowGroup } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Dialog } from '../../../ui/overlays/Dialog';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useToast } from '../../../ui/overlays/ToastContext';
import { useInvoiceWrite } from './useInvoiceWrite';

/** The header button that offers Duplicate and Delete for a stored invoice. */
export function InvoiceMenu({ invoice: { id, number } }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const getLocalTime = useLocalTime();
  const runWrite = useDatabaseWrite();
  const { runInvoiceWrite } = useInvoiceWrite();
  const showToast = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function openDuplicate() {
    closeOverlay();
    const invoiceId = await runInvoiceWrite((database) =>
      duplicateInvoice(database, id, getLocalTime()),
    );
    if (invoiceId !== null) {
      navigation.replace('InvoiceEditor', { invoiceId });
      showToast({ message: t('invoices.duplicated') });
    }
  }

  async function confirmDeletion() {
    closeOverlay();
    const { status } = await runWrite((database) => deleteInvoice(database, id));
    if (status === 'ok') {
      navigation.goBack();
      showToast({ message: t('common.deleted') });
    }
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('invoices.menu')} onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <Sheet title={number ?? t('invoices.statuses.draft')} onClose={closeOverlay}>
          <RowGroup>
            <ActionRow label={t('invoices.duplicate')} icon={Copy} onPress={openDuplicate} />
            <ActionRow
              label={t('common.delete')}
              icon={Trash}
              color="danger"
              onPress={() => setOverlay('deleteDialog')}
            />
          </RowGroup>
        </Sheet>
      )}
      {overlay === 'deleteDialog' && (
        <Dialog
          title={t('invoices.deleteTitle')}
          message={
            number === null
              ? t('invoices.deleteDraftMessage')
              : t('invoices.deleteIssuedMessage', { number })
          }
          confirmation={{
            label: t('common.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          }}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
