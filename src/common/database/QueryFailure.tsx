import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';

export function QueryFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CircleAlert}
      title={t('errors.readFailed')}
      message={t('errors.nothingErased')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
