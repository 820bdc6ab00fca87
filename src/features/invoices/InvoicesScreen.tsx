import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFailure } from '../../common/database/QueryFailure';
import { useStackNavigation } from '../../common/routes/routes';
import { NO_FILTER } from '../../database/invoices/invoiceListQueries';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { ScreenScrollView } from '../../ui/screen/ScreenScrollView';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CARD_GAP, GUTTER } from '../../ui/theme/metrics';
import { EmptyInvoicesIllustration } from './list/EmptyInvoicesIllustration';
import { InvoiceList } from './list/InvoiceList';
import { useInvoicePages } from './list/useInvoicePages';

const STATUS_FILTERS = ['all', 'draft', 'issued'] as const;

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, filter, changeFilter, loadNextPage } = useInvoicePages();

  function openNewDraft() {
    // A filter could hide the new draft when the user returns to the list.
    changeFilter(NO_FILTER);
    navigation.navigate('InvoiceEditor');
  }

  function renderEmptyState() {
    if (query.status !== 'ok') {
      return query.status === 'error' && <QueryFailure onRetry={query.retry} />;
    }
    return query.value.hasAnyInvoice ? (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        action={{ label: t('invoices.showAll'), onPress: () => changeFilter(NO_FILTER) }}
      />
    ) : (
      <EmptyState
        illustration={<EmptyInvoicesIllustration />}
        title={t('invoices.empty')}
        message={t('invoices.emptyHint')}
        action={{ label: t('invoices.new'), onPress: openNewDraft }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('tabs.invoices')}
        actions={
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('invoices.add')}
            onPress={openNewDraft}
          />
        }
      />
      {query.status === 'ok' && query.value.hasAnyInvoice && (
        <View style={styles.filters}>
          <SearchField
            label={t('invoices.search')}
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
          />
          <SegmentedControl
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`invoices.filters.${value}`),
            }))}
            value={filter.status}
            onChange={(status) => changeFilter({ status })}
          />
        </View>
      )}
      {query.status === 'ok' && query.value.invoices.length > 0 ? (
        <InvoiceList invoices={query.value.invoices} filter={filter} onEndReached={loadNextPage} />
      ) : (
        <ScreenScrollView>{renderEmptyState()}</ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: CARD_GAP },
});
