import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../Card';
import { CARD_GAP } from '../theme/metrics';
import {
  indexOptions,
  listPickerItems,
  searchPickerItems,
  type PickerItem,
} from './listPickerItems';
import { OptionRow, type PickerOption } from './OptionRow';
import { SearchableList } from './SearchableList';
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
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ option }) => option.value}
    />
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
  groupEnd: { paddingBottom: CARD_GAP },
});
