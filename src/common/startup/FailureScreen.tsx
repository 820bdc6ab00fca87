import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';

const FAILURES = {
  database: {
    icon: DatabaseZap,
    titleKey: 'errors.openFailed',
    messageKey: 'errors.openFailedHint',
  },
  render: {
    icon: TriangleAlert,
    titleKey: 'errors.unexpected',
    messageKey: 'errors.nothingErased',
  },
} as const;

interface FailureScreenProps {
  cause: keyof typeof FAILURES;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { icon, titleKey, messageKey } = FAILURES[cause];
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={icon}
          title={t(titleKey)}
          message={t(messageKey)}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
