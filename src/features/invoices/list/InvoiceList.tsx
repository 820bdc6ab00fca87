import type { Database } from '@nozbe/watermelondb';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '../../../common/database/useDatabaseQuery';
import { useLocalTime } from '../../../common/settings/useLocalTime';
import { listMonthTotals, type InvoiceFilter } from '../../../database/invoices/invoiceListQueries';
import { INVOICE_TABLE } from '../../../database/invoices/InvoiceModel';
import type { InvoiceSummary } from '../../../domain/invoice/Invoice';
import { getLocalDate } from '../../../domain/invoice/LocalTime';
import { getMonth } from '../../../domain/invoice/sumByMonth';
import { RowGroupItem } from '../../../ui/Card';
import { GUTTER } from '../../../ui/theme/metrics';
import { InvoiceRow } from './InvoiceRow';
import { MonthHeader } from './MonthHeader';

interface InvoiceListProps {
  /** Newest first, and not empty. */
  invoices: InvoiceSummary[];
  filter: InvoiceFilter;
  onEndReached: () => void;
}

/** Lists invoices by month. The month totals load afterwards, so that they never delay the rows. */
export function InvoiceList({ invoices, filter, onEndReached }: InvoiceListProps): ReactElement {
  const getLocalTime = useLocalTime();
  const today = getLocalDate(getLocalTime());
  const months = invoices.map(({ issueDate }) => getMonth(issueDate));
  const firstMonth = months.at(-1) ?? getMonth(today);
  const runQuery = useCallback(
    (database: Database) => listMonthTotals(database, filter, firstMonth),
    [filter, firstMonth],
  );
  const totalsQuery = useDatabaseQuery(INVOICE_TABLE, runQuery);
  const monthTotals = totalsQuery.status === 'ok' ? totalsQuery.value : [];

  function renderItem({ item, index }: { item: InvoiceSummary; index: number }) {
    const month = getMonth(item.issueDate);
    const isFirst = months[index - 1] !== month;
    return (
      <>
        {isFirst && <MonthHeader month={month} monthTotals={monthTotals} />}
        <RowGroupItem isFirst={isFirst} isLast={months[index + 1] !== month}>
          <InvoiceRow {...item} today={today} />
        </RowGroupItem>
      </>
    );
  }

  return (
    <FlashList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      data={invoices}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
