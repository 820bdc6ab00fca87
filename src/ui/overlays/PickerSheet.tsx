import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { CARD_GAP, GUTTER } from '../theme/metrics';
import {
  indexOptions,
  listPickerItems,
  searchPickerItems,
  type PickerItem,
} from './listPickerItems';
import { OptionRow, type PickerOption } from './OptionRow';
import { Sheet } from './Sheet';

interface PickerListProps<Value extends string> {
  /** Memoise a long list: the search index is rebuilt when its identity changes. */
  options: readonly PickerOption<Value>[];
  selectedValues: readonly string[];
  /** Listed first, after the selected values. */
  recentValues?: readonly string[];
  isMultiSelect?: boolean;
  onSelect: (value: Value) => void;
}

function PickerList<Value extends string>({
  options,
  selectedValues,
  recentValues = [],
  isMultiSelect,
  onSelect,
}: PickerListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The order is fixed on opening, so that rows do not move while several are ticked.
  const [leadingValues] = useState([...selectedValues, ...recentValues]);
  const hasQuery = query.trim() !== '';
  const searchIndex = useMemo(() => (hasQuery ? indexOptions(options) : []), [hasQuery, options]);
  const items = hasQuery
    ? searchPickerItems(searchIndex, query)
    : listPickerItems(options, leadingValues);

  const renderItem = ({ item: { option, isFirst, isLast } }: { item: PickerItem<Value> }) => (
    <View style={isLast && styles.groupEnd}>
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <OptionRow
          option={option}
          role={isMultiSelect ? 'checkbox' : 'radio'}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onSelect(option.value)}
        />
      </RowGroupItem>
    </View>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ option }) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
      />
    </>
  );
}

/** A searchable sheet of options. The caller closes it in `onSelect` when one choice is enough. */
export function PickerSheet<Value extends string>({
  title,
  onClose,
  ...listProps
}: PickerListProps<Value> & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <PickerList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: GUTTER },
  groupEnd: { paddingBottom: CARD_GAP },
});
