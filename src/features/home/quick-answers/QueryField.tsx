import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { SearchField } from '../../../ui/fields/SearchField';
import { CARD_GAP, GUTTER } from '../../../ui/theme/metrics';

interface QueryFieldProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function QueryField({ query, onQueryChange }: QueryFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasQuery = query !== '';

  // Android's back button returns to the tool grid before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (!hasQuery || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onQueryChange('');
        return true;
      });
      return () => subscription.remove();
    }, [hasQuery, onQueryChange]),
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t('quickAnswers.field')}
        placeholder={t('quickAnswers.placeholder', {
          first: t('quickAnswers.examples.percent'),
          second: t('quickAnswers.examples.unit'),
        })}
        value={query}
        onChangeText={onQueryChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
