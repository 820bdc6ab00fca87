import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolScreen } from '../../ui/screen/ToolScreen';

export function DateTimeScreen(): ReactElement {
  const { t } = useTranslation();
  return <ToolScreen title={t('tools.date')} />;
}
