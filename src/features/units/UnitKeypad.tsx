import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '../../common/settings/SettingsContext';
import { useKeyHaptic } from '../../common/settings/useKeyHaptic';
import { getDecimalMark } from '../../domain/numbers/NumberFormat';
import type { KeypadKey } from '../../domain/units/keypad/applyKey';
import { Key, type KeyProps } from '../../ui/keypad/Key';
import { KeyRow } from '../../ui/keypad/KeyRow';
import { CARD_GAP, GUTTER, KEY_GAP } from '../../ui/theme/metrics';

const KEY_HEIGHTS = { regular: 52, compact: 40 };

const KEY_ROWS: (KeypadKey | 'paste')[][] = [
  ['7', '8', '9', 'paste', 'clear'],
  ['4', '5', '6', '+', '×'],
  ['1', '2', '3', '−', '÷'],
  ['changeSign', '0', '.', 'equals', 'backspace'],
];

interface InputKeyProps {
  keypadKey: KeypadKey;
  onKeyPress: (key: KeypadKey) => void;
}

const InputKey = memo(function InputKey({ keypadKey, onKeyPress }: InputKeyProps) {
  const { t } = useTranslation();
  const { numberFormat } = useSettings();
  const playKeyHaptic = useKeyHaptic();

  const pressKey = (key: KeypadKey) => {
    playKeyHaptic();
    onKeyPress(key);
  };

  const propsByKey: Partial<Record<KeypadKey, Partial<KeyProps>>> = {
    '.': { label: t('keys.decimalPoint'), content: getDecimalMark(numberFormat) },
    '+': { label: t('keys.add'), variant: 'secondary' },
    '−': { label: t('keys.subtract'), variant: 'secondary' },
    '×': { label: t('keys.multiply'), variant: 'secondary' },
    '÷': { label: t('keys.divide'), variant: 'secondary' },
    equals: { label: t('calculator.keys.equals'), content: '=', variant: 'secondary' },
    changeSign: { label: t('keys.changeSign'), content: '±', variant: 'muted', fontSize: 22 },
    clear: { label: t('keys.clear'), content: 'AC', variant: 'muted', fontSize: 20 },
    backspace: {
      label: t('keys.backspace'),
      content: Delete,
      variant: 'muted',
      onLongPress: () => pressKey('clear'),
    },
  };

  return (
    <Key
      label={keypadKey}
      content={keypadKey}
      onPress={() => pressKey(keypadKey)}
      {...propsByKey[keypadKey]}
    />
  );
});

interface UnitKeypadProps {
  isCompact: boolean;
  onKeyPress: (key: KeypadKey) => void;
  onPaste: () => void;
}

export const UnitKeypad = memo(function UnitKeypad({
  isCompact,
  onKeyPress,
  onPaste,
}: UnitKeypadProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const playKeyHaptic = useKeyHaptic();

  const pressPaste = () => {
    playKeyHaptic();
    onPaste();
  };

  return (
    <View style={[styles.keypad, { paddingBottom: Math.max(insets.bottom, CARD_GAP) }]}>
      {KEY_ROWS.map((row, rowIndex) => (
        <KeyRow key={rowIndex} height={isCompact ? KEY_HEIGHTS.compact : KEY_HEIGHTS.regular}>
          {row.map((key) =>
            key === 'paste' ? (
              <Key
                key={key}
                label={t('common.paste')}
                content={ClipboardPaste}
                variant="muted"
                onPress={pressPaste}
              />
            ) : (
              <InputKey key={key} keypadKey={key} onKeyPress={onKeyPress} />
            ),
          )}
        </KeyRow>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { paddingHorizontal: GUTTER, paddingTop: CARD_GAP, gap: KEY_GAP },
});
