import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import type { NumberField } from './useNumberField';

/** The ± control of a field that allows negatives: the iOS decimal pad has no minus key. */
export function SignButton({
  field,
  fieldLabel,
}: {
  field: NumberField;
  fieldLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Diff}
      color="textMuted"
      label={t('numberInput.changeSign', { field: fieldLabel })}
      onPress={field.toggleSign}
    />
  );
}
