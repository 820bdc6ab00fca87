import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryList } from '../../common/history/HistoryList';
import { useStackNavigation } from '../../common/routes/routes';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ToolGrid } from './ToolGrid';
import { useOpenCalculation } from './useOpenCalculation';

const RECENT_HISTORY_FILTER = { limit: 20 };

/** What the Tools tab shows without a query: the tool grid and the recent history. */
export function ToolsOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openCalculation = useOpenCalculation();
  return (
    <HistoryList
      filter={RECENT_HISTORY_FILTER}
      onOpen={openCalculation}
      header={
        <View style={styles.header}>
          <ToolGrid />
          <SectionHeader
            title={t('history.recent')}
            action={{ label: t('history.seeAll'), onPress: () => navigation.navigate('History') }}
          />
        </View>
      }
      emptyState={
        <Card style={styles.emptyCard}>
          <Text variant="bodyStrong" align="center">
            {t('history.empty')}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t('history.emptyHint')}
          </Text>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10, gap: 10 },
  emptyCard: { paddingVertical: 28, gap: 4 },
});
