import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from './Option';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.spokenLabel ?? option.label}
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
            ]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.control + TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: 8,
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  selected: { boxShadow: '0 1px 3px rgba(21, 26, 45, 0.14)' },
});
