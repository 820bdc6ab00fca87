import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharePdf } from '../../../common/result-actions/useSharePdf';
import type { Invoice } from '../../../domain/invoice/Invoice';
import type { InvoiceSnapshot } from '../../../domain/invoice/InvoiceSnapshot';
import { renderInvoiceHtml } from '../../../domain/invoice/pdf/renderInvoiceHtml';
import { Button } from '../../../ui/Button';

interface ExportButtonProps {
  invoice: Invoice;
  /** Returns null, having told the user why, when `invoice` cannot be printed. */
  getSnapshot: () => InvoiceSnapshot | null;
}

export function ExportButton({ invoice, getSnapshot }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf() {
    const snapshot = getSnapshot();
    if (snapshot === null) {
      return;
    }
    const fileName = invoice.number ?? `${snapshot.labels.draft} ${invoice.client.name}`.trim();
    setIsExporting(true);
    await sharePdf(fileName, (pageSize) => renderInvoiceHtml({ ...invoice, snapshot }, pageSize));
    setIsExporting(false);
  }

  return (
    <Button
      label={t('invoices.exportPdf')}
      icon={FileDown}
      variant={invoice.status === 'issued' ? 'primary' : 'secondary'}
      isBusy={isExporting}
      onPress={exportPdf}
    />
  );
}
