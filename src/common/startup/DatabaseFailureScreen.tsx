import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';

export function DatabaseFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        title={t('errors.openFailed')}
        message={t('errors.openFailedHint')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
