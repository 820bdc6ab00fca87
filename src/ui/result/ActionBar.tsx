import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateTextWidth } from '../fitFontSize';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { TYPOGRAPHY } from '../theme/typography';
import { Touchable } from '../Touchable';

const BUTTON_GAP = 6;
const ICON_SIZE = 17;

/** The icon, its gap and the padding of a button whose label is beside the icon. */
const INLINE_OVERHEAD = ICON_SIZE + 11;

export interface BarAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

/** A row of small buttons. Labels move below the icons when they do not fit beside them. */
export function ActionBar({
  actions,
  isDisabled,
}: {
  actions: BarAction[];
  isDisabled?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [barWidth, setBarWidth] = useState(Infinity);
  const labelsWidth = estimateTextWidth(
    actions.map(({ label }) => label).join(''),
    TYPOGRAPHY.captionStrong.fontSize * fontScale,
  );
  const isInline =
    labelsWidth + actions.length * (INLINE_OVERHEAD + BUTTON_GAP) - BUTTON_GAP <= barWidth;
  return (
    <View
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width || Infinity)}
      style={styles.bar}
    >
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            styles.button,
            isInline && styles.inlineButton,
            { backgroundColor: colors.surface },
          ]}
        >
          <Icon source={icon} size={ICON_SIZE} />
          <Text variant={isInline ? 'captionStrong' : 'tab'}>{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  inlineButton: { flexDirection: 'row', gap: 5 },
});
