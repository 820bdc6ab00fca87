import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../common/settings/SettingsContext';
import { useKeyHaptic } from '../../common/settings/useKeyHaptic';
import type { CalculatorKey } from '../../domain/calculator/applyCalculatorInput';
import { getDecimalMark } from '../../domain/numbers/NumberFormat';
import { Key } from '../../ui/keypad/Key';
import type { KeyDefinition } from './keyLayouts';

interface CalculatorKeyButtonProps {
  definition: KeyDefinition;
  onKeyPress: (key: CalculatorKey) => void;
}

export function CalculatorKeyButton({
  definition,
  onKeyPress,
}: CalculatorKeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { numberFormat } = useSettings();
  const playKeyHaptic = useKeyHaptic();
  const { key, content = key, labelKey, variant, fontSize } = definition;

  const pressKey = (pressedKey: CalculatorKey) => {
    playKeyHaptic();
    onKeyPress(pressedKey);
  };

  return (
    <Key
      label={labelKey === undefined ? key : t(labelKey)}
      content={key === '.' ? getDecimalMark(numberFormat) : content}
      variant={variant}
      fontSize={fontSize}
      onPress={() => pressKey(key)}
      onLongPress={key === 'backspace' ? () => pressKey('clear') : undefined}
    />
  );
}
