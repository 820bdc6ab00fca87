import type { Database } from '@nozbe/watermelondb';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';

import { HISTORY_TABLE } from '../../database/history/HistoryEntryModel';
import { listHistoryEntries, type HistoryFilter } from '../../database/history/historyOperations';
import type { HistoryEntry } from '../../domain/history/HistoryEntry';
import { RowGroupItem } from '../../ui/Card';
import { GUTTER } from '../../ui/theme/metrics';
import { QueryFailure } from '../database/QueryFailure';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useTimestampFormatter } from '../formatting/useTimestampFormatter';
import { HistoryRow } from './HistoryRow';
import type { Calculation } from './loadToolHistory';

const PAGE_SIZE = 50;

interface HistoryListProps {
  /** Memoise it. Without a `limit`, the list loads further pages as it scrolls. */
  filter: HistoryFilter;
  header?: ReactElement;
  emptyState: ReactElement;
  bottomInset?: number;
  onOpen: (calculation: Calculation) => void;
}

export function HistoryList({
  filter,
  header,
  emptyState,
  bottomInset = 0,
  onOpen,
}: HistoryListProps): ReactElement {
  const formatTimestamp = useTimestampFormatter();
  const [pageLimit, setPageLimit] = useState(PAGE_SIZE);
  const runQuery = useCallback(
    (database: Database) => listHistoryEntries(database, { limit: pageLimit, ...filter }),
    [filter, pageLimit],
  );
  const query = useDatabaseQuery(HISTORY_TABLE, runQuery);
  const entries = query.status === 'ok' ? query.value : [];

  const renderItem = useCallback<ListRenderItem<HistoryEntry>>(
    ({ item, index }) => (
      <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
        <HistoryRow entry={item} timeText={formatTimestamp(item.createdAt)} onOpen={onOpen} />
      </RowGroupItem>
    ),
    [entries.length, formatTimestamp, onOpen],
  );

  function renderEmptyState() {
    if (query.status === 'error') {
      return <QueryFailure onRetry={query.retry} />;
    }
    return query.status === 'ok' ? emptyState : null;
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={() => entries.length === pageLimit && setPageLimit(pageLimit + PAGE_SIZE)}
      // New entries arrive at the top, and must push older ones down instead of staying off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + bottomInset }}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
