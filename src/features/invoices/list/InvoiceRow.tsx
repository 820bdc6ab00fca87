import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { useStackNavigation } from '../../../common/routes/routes';
import type { InvoiceSummary } from '../../../domain/invoice/Invoice';
import { Badge } from '../../../ui/Badge';
import { AmountRow } from '../AmountRow';
import { ClientTile } from './ClientTile';

const NO_BREAK_SPACE = '\u00a0';

interface InvoiceRowProps extends InvoiceSummary {
  /** The local ISO 8601 date. */
  today: string;
}

/** Takes the summary's fields as props, so that an edit of another invoice does not render it again. */
export const InvoiceRow = memo(function InvoiceRow({ today, ...invoice }: InvoiceRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatIsoDate, formatMath, formatTime, formatUnroundedMoney } = useFormatters();
  const { id, status, number, clientName, currency, total, issueDate, updatedAt } = invoice;
  const dateText = formatIsoDate(issueDate, 'dayMonth').replace(/ /g, NO_BREAK_SPACE);
  const editTimeText = issueDate === today ? formatTime(updatedAt) : dateText;
  const statusText = t(`invoices.statuses.${status}`);
  return (
    <AmountRow
      title={clientName || t('invoices.noClient')}
      subtitle={
        number === null
          ? t('invoices.edited', { time: editTimeText })
          : `${formatMath(number)} · ${dateText}`
      }
      amountText={formatUnroundedMoney(total, currency)}
      leading={<ClientTile name={clientName} />}
      badge={<Badge text={statusText} tone={status === 'issued' ? 'success' : 'neutral'} />}
      aria-valuetext={statusText}
      onPress={() => navigation.navigate('InvoiceEditor', { invoiceId: id })}
    />
  );
});
