import type { Database } from '@nozbe/watermelondb';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFailure } from '../../common/database/QueryFailure';
import { useDatabaseQuery } from '../../common/database/useDatabaseQuery';
import { useFormatters } from '../../common/formatting/useFormatters';
import { useTimestampFormatter } from '../../common/formatting/useTimestampFormatter';
import { listDraftsInCurrency } from '../../database/invoices/draftLineOperations';
import { INVOICE_TABLE } from '../../database/invoices/InvoiceModel';
import { RowGroup } from '../../ui/Card';
import { OptionRow } from '../../ui/overlays/OptionRow';
import { SectionHeader } from '../../ui/SectionHeader';

/** Keeps the button below the list in view on a small phone. */
const RECENT_DRAFT_COUNT = 3;

interface DraftOptionsProps {
  currency: string;
  /** Null stands for a new draft. */
  selectedId: string | null;
  onSelect: (invoiceId: string | null) => void;
}

/** Offers a new draft and the drafts in `currency`, last edited first. */
export function DraftOptions({ currency, selectedId, onSelect }: DraftOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatTimestamp = useTimestampFormatter();
  const [showsAllDrafts, setShowsAllDrafts] = useState(false);
  const query = useDatabaseQuery(
    INVOICE_TABLE,
    useCallback((database: Database) => listDraftsInCurrency(database, currency), [currency]),
  );
  const drafts = query.status === 'ok' ? query.value : [];
  const visibleDrafts = showsAllDrafts ? drafts : drafts.slice(0, RECENT_DRAFT_COUNT);
  const showAllAction = { label: t('history.seeAll'), onPress: () => setShowsAllDrafts(true) };
  return (
    <>
      <SectionHeader
        title={t('price.draftsInCurrency', { currency })}
        action={visibleDrafts.length < drafts.length ? showAllAction : undefined}
      />
      <RowGroup>
        <OptionRow
          option={{ value: 'new', label: t('invoices.new') }}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {visibleDrafts.map(({ id, clientName, total, updatedAt }) => (
          <OptionRow
            key={id}
            option={{
              value: id,
              label: clientName.trim() || t('invoices.noClient'),
              caption: `${formatMoney(total, currency)} · ${formatTimestamp(updatedAt)}`,
            }}
            isSelected={selectedId === id}
            onPress={() => onSelect(id)}
          />
        ))}
      </RowGroup>
      {query.status === 'error' && <QueryFailure onRetry={query.retry} />}
    </>
  );
}
