import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { useTimestampFormatter } from '../../common/formatting/useTimestampFormatter';
import type { InvoiceSummary } from '../../domain/invoice/Invoice';
import { RowGroup } from '../../ui/Card';
import { OptionRow } from '../../ui/overlays/OptionRow';
import { SectionHeader } from '../../ui/SectionHeader';

/** Keeps the button below the list in view on a small phone. */
const RECENT_DRAFT_COUNT = 3;

interface DraftPickerProps {
  currency: string;
  drafts: InvoiceSummary[];
  /** Null stands for a new draft. */
  selectedId: string | null;
  onSelect: (invoiceId: string | null) => void;
}

/** Offers a new draft and `drafts`, which are in `currency`. */
export function DraftPicker({
  currency,
  drafts,
  selectedId,
  onSelect,
}: DraftPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatTimestamp = useTimestampFormatter();
  const [showsAllDrafts, setShowsAllDrafts] = useState(false);
  const visibleDrafts = showsAllDrafts
    ? drafts
    : drafts.filter(({ id }, index) => index < RECENT_DRAFT_COUNT || id === selectedId);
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
    </>
  );
}
