import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSettings } from '../../common/settings/SettingsContext';
import { useKeyHaptic } from '../../common/settings/useKeyHaptic';
import type { CalculatorKey } from '../../domain/calculator/applyCalculatorInput';
import { Key } from '../../ui/keypad/Key';
import { KeyRow } from '../../ui/keypad/KeyRow';
import { CalculatorKeyButton } from './CalculatorKeyButton';
import { OTHER_FUNCTION_KEYS, TRIGONOMETRY_KEYS, type KeyDefinition } from './keyLayouts';

const MIN_THREE_ROW_WINDOW_HEIGHT = 780;
const THREE_ROW_LAYOUT = { rowStartIndexes: [0, 5, 10], rowLength: 5, rowHeight: 42, fontSize: 17 };
const TWO_ROW_LAYOUT = { rowStartIndexes: [0, 7], rowLength: 7, rowHeight: 36, fontSize: 15 };

export interface KeypadProps {
  onKeyPress: (key: CalculatorKey) => void;
  onAngleModeToggle: () => void;
}

/** The scientific keys. A short screen has two rows, and its DEG chip replaces the RAD key. */
export function FunctionKeys({ onKeyPress, onAngleModeToggle }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const playKeyHaptic = useKeyHaptic();
  const [isShifted, setIsShifted] = useState(false);
  const otherAngleMode = useSettings().angleMode === 'deg' ? 'rad' : 'deg';
  const hasThreeRows = useWindowDimensions().height >= MIN_THREE_ROW_WINDOW_HEIGHT;
  const { rowStartIndexes, rowLength, rowHeight, fontSize } = hasThreeRows
    ? THREE_ROW_LAYOUT
    : TWO_ROW_LAYOUT;

  const pressKey = (key: CalculatorKey) => {
    setIsShifted(false);
    onKeyPress(key);
  };
  const renderKey = (definition: KeyDefinition) => (
    <CalculatorKeyButton
      key={definition.key}
      definition={{ ...((isShifted && definition.shifted) || definition), fontSize }}
      onKeyPress={pressKey}
    />
  );
  const renderToggle = (
    content: string,
    label: string,
    onToggle: () => void,
    isSelected?: boolean,
  ) => (
    <Key
      key={content}
      variant="function"
      content={content}
      label={label}
      fontSize={fontSize}
      isSelected={isSelected}
      onPress={() => {
        playKeyHaptic();
        onToggle();
      }}
    />
  );

  const angleKey = renderToggle(
    otherAngleMode.toUpperCase(),
    t(`calculator.angleModes.${otherAngleMode}`),
    onAngleModeToggle,
  );
  const keys = [
    renderToggle('2nd', t('calculator.keys.shift'), () => setIsShifted(!isShifted), isShifted),
    ...TRIGONOMETRY_KEYS.map(renderKey),
    ...(hasThreeRows ? [angleKey] : []),
    ...OTHER_FUNCTION_KEYS.map(renderKey),
  ];

  return (
    <View>
      {rowStartIndexes.map((startIndex) => (
        <KeyRow key={startIndex} height={rowHeight}>
          {keys.slice(startIndex, startIndex + rowLength)}
        </KeyRow>
      ))}
    </View>
  );
}
