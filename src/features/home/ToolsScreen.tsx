import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen/Screen';
import { ScreenScrollView } from '../../ui/screen/ScreenScrollView';
import { TabHeader } from '../../ui/screen/TabHeader';
import { LazyQuickResults } from './quick-answers/LazyQuickResults';
import { QueryField } from './quick-answers/QueryField';
import { ToolsOverview } from './ToolsOverview';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <TabHeader title={t('tabs.tools')} />
      <QueryField query={query} onQueryChange={setQuery} />
      {query.trim() === '' ? (
        <ToolsOverview />
      ) : (
        <ScreenScrollView>
          <LazyQuickResults query={query} onQueryChange={setQuery} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
