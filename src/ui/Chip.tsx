import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable } from './Touchable';

const HEIGHTS = { regular: 40, small: 28 };

interface ChipProps {
  /** Omit it for a chip that shows only `endIcon`, and set `label`. */
  text?: string;
  onPress: () => void;
  /** The name that a screen reader speaks. Defaults to `text`. */
  label?: string;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  /** Makes the chip one choice of a group. */
  isSelected?: boolean;
  endIcon?: IconSource;
}

export function Chip({
  text = '',
  onPress,
  label = text,
  variant = 'muted',
  size = 'regular',
  isSelected,
  endIcon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[isSelected ? 'primary' : variant];
  const verticalSlop = (MIN_TOUCH_SIZE - HEIGHTS[size]) / 2;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      style={[styles.chip, styles[size], { backgroundColor: colors[background] }]}
    >
      {text !== '' && (
        <Text
          variant={size === 'small' ? 'captionStrong' : 'label'}
          color={content}
          maxFontSizeMultiplier={size === 'small' ? 1.2 : 2}
          style={styles.text}
        >
          {text}
        </Text>
      )}
      {endIcon && <Icon source={endIcon} color={content} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  regular: { minHeight: HEIGHTS.regular, paddingHorizontal: 16 },
  small: { minHeight: HEIGHTS.small, paddingHorizontal: 10 },
  text: { flexShrink: 1 },
});
