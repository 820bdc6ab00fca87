import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { IssuedInvoice } from '../../../domain/invoice/Invoice';
import { Badge } from '../../../ui/Badge';
import { RowGroup } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/useIsTextLarge';
import { ValueRow } from '../../../ui/ValueRow';
import { NotesRow } from '../options/NotesRow';
import { ExportButton } from './ExportButton';
import { InvoiceLayout } from './InvoiceLayout';
import { InvoiceMenu } from './InvoiceMenu';
import { LineRow } from './LineRow';
import { PartyRow } from './PartyRow';
import { TotalCard } from './TotalCard';

/** Shows the totals and words that were stored at issue. It calculates neither. */
export function IssuedInvoiceView({ invoice }: { invoice: IssuedInvoice }): ReactElement {
  const { t } = useTranslation();
  const { formatIsoDate } = useFormatters();
  // In large text, the number needs the header's whole width.
  const isBadgeShown = !useIsTextLarge();
  const { currency, dueDate, notes, snapshot } = invoice;
  return (
    <InvoiceLayout
      title={invoice.number}
      headerActions={
        <>
          {isBadgeShown && <Badge text={t('invoices.statuses.issued')} tone="success" />}
          <InvoiceMenu invoice={invoice} />
        </>
      }
      parties={
        <RowGroup>
          <PartyRow partyRole="seller" party={invoice.seller} />
          <PartyRow partyRole="client" party={invoice.client} />
        </RowGroup>
      }
      lines={invoice.lines}
      totals={snapshot.totals}
      renderLine={(line) => <LineRow line={line} currency={currency} />}
      buttons={<ExportButton invoice={invoice} getSnapshot={() => snapshot} />}
    >
      <TotalCard
        totals={snapshot.totals}
        currency={currency}
        spelling={{ status: 'ok', value: snapshot.amountsInWords }}
      />
      <RowGroup>
        <ValueRow
          label={t('invoices.issueDate')}
          value={formatIsoDate(invoice.issueDate, 'medium')}
        />
        {dueDate !== null && (
          <ValueRow label={t('invoices.dueDate')} value={formatIsoDate(dueDate, 'medium')} />
        )}
        <ValueRow label={t('common.currency')} value={currency} />
        {invoice.pricesIncludeTax && <ValueRow label={t('invoices.pricesIncludeTax')} />}
        {notes !== '' && <NotesRow notes={notes} />}
      </RowGroup>
    </InvoiceLayout>
  );
}
