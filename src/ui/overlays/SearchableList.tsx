import { FlashList, type FlashListProps } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { CARD_GAP, GUTTER } from '../theme/metrics';

interface SearchableListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The content of a full-height sheet: a search field above the items that match `query`. */
export function SearchableList<Item>({
  query,
  onQueryChange,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={query} onChangeText={onQueryChange} />
      </View>
      <FlashList
        key={query}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: GUTTER },
});
