import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryList } from '../../common/history/HistoryList';
import { TOOL_IDS } from '../../domain/history/HistoryEntry';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { StackScreenLayout } from '../../ui/screen/StackScreenLayout';
import { CARD_GAP, GUTTER } from '../../ui/theme/metrics';
import { useOpenCalculation } from './useOpenCalculation';

const MAX_QUERY_LENGTH = 200;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openCalculation = useOpenCalculation();
  const [query, setQuery] = useState('');

  const filter = useMemo(() => {
    const text = normalizeSearchText(query);
    const tools = TOOL_IDS.filter((tool) =>
      ` ${normalizeSearchText(t(`tools.${tool}`))}`.includes(` ${text}`),
    );
    return { search: text === '' ? undefined : { text, tools } };
  }, [query, t]);

  const emptyState = filter.search ? (
    <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  ) : (
    <EmptyState icon={Bookmark} title={t('history.empty')} message={t('history.emptyHint')} />
  );

  return (
    <StackScreenLayout title={t('history.title')}>
      <View style={styles.search}>
        <SearchField
          label={t('history.search')}
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
        />
      </View>
      <HistoryList
        filter={filter}
        emptyState={emptyState}
        bottomInset={insets.bottom}
        onOpen={openCalculation}
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
