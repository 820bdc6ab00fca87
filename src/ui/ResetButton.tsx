import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** The header button that empties a tool's form. */
export function ResetButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={RotateCcw} label={t('common.reset')} onPress={onPress} />;
}
