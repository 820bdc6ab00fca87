import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyRow } from '../../ui/keypad/KeyRow';
import { GUTTER, KEY_GAP } from '../../ui/theme/metrics';
import { CalculatorKeyButton } from './CalculatorKeyButton';
import type { CalculatorMode } from './calculatorPreferences';
import { FunctionKeys, type KeypadProps } from './FunctionKeys';
import { BASIC_ROWS } from './keyLayouts';

const KEY_HEIGHTS = { basic: 72, scientific: 58 };

export const CalculatorKeypad = memo(function CalculatorKeypad({
  mode,
  ...keypadProps
}: KeypadProps & { mode: CalculatorMode }) {
  return (
    <View style={styles.keypad}>
      {mode === 'scientific' && <FunctionKeys {...keypadProps} />}
      {BASIC_ROWS.map((row, rowIndex) => (
        <KeyRow key={rowIndex} height={KEY_HEIGHTS[mode]}>
          {row.map((definition) => (
            <CalculatorKeyButton
              key={definition.key}
              definition={definition}
              onKeyPress={keypadProps.onKeyPress}
            />
          ))}
        </KeyRow>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexShrink: 1, paddingHorizontal: GUTTER, paddingBottom: KEY_GAP + 2, gap: KEY_GAP },
});
