import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocale } from '../../../common/settings/DeviceLocaleContext';
import { useSettings } from '../../../common/settings/SettingsContext';
import { useLocalTime } from '../../../common/settings/useLocalTime';
import { issueInvoice } from '../../../database/invoices/issueInvoice';
import { createInvoiceSnapshot } from '../../../domain/invoice/createInvoiceSnapshot';
import type { Draft } from '../../../domain/invoice/Invoice';
import { formatInvoiceNumber } from '../../../domain/invoice/invoiceNumbers';
import { getLocalDate } from '../../../domain/invoice/LocalTime';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Dialog } from '../../../ui/overlays/Dialog';
import { useToast } from '../../../ui/overlays/ToastContext';
import { ExportButton } from './ExportButton';
import { useInvoiceWrite } from './useInvoiceWrite';

/** Export PDF and Issue. Both stay enabled, so that a press can say what the draft still needs. */
export function DraftButtons({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { numberFormat, nextInvoiceSequence } = useSettings();
  const { regionCode } = useDeviceLocale();
  const getLocalTime = useLocalTime();
  const { runInvoiceWrite, showError } = useInvoiceWrite();
  const showToast = useToast();
  const [issueState, setIssueState] = useState<'idle' | 'confirming' | 'busy'>('idle');

  function getSnapshot() {
    const issueDate = getLocalDate(getLocalTime());
    const result = createInvoiceSnapshot(draft, { issueDate, numberFormat, regionCode });
    if (result.status === 'error') {
      showError(result.code);
      return null;
    }
    return result.value;
  }

  async function confirmIssue() {
    setIssueState('busy');
    const number = await runInvoiceWrite((database) =>
      issueInvoice(database, draft.id, { ...getLocalTime(), regionCode }),
    );
    if (number === null) {
      setIssueState('idle');
    } else {
      showToast({ message: t('invoices.issuedAs', { number }) });
    }
  }

  return (
    <>
      <ButtonRow>
        <ExportButton invoice={draft} getSnapshot={getSnapshot} />
        <Button
          label={t('invoices.issue')}
          isBusy={issueState === 'busy'}
          onPress={() => setIssueState(getSnapshot() === null ? 'idle' : 'confirming')}
        />
      </ButtonRow>
      {issueState === 'confirming' && (
        <Dialog
          title={t('invoices.issueTitle')}
          message={t('invoices.issueMessage', {
            number: formatInvoiceNumber(getLocalDate(getLocalTime()), nextInvoiceSequence),
          })}
          confirmation={{ label: t('invoices.issue'), onPress: confirmIssue }}
          onClose={() => setIssueState('idle')}
        />
      )}
    </>
  );
}
