import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { GUTTER, MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Touchable } from '../Touchable';
import { useIsKeyboardVisible } from './keyboard';

interface ToolbarButtonProps {
  disabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

function PreviousButton({ disabled, onPress }: ToolbarButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronUp}
      color="primary"
      label={t('common.previousField')}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

function NextButton({ disabled, onPress }: ToolbarButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronDown}
      color="primary"
      label={t('common.nextField')}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

function DoneButton({ onPress }: ToolbarButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable label={t('common.done')} onPress={onPress} style={styles.done}>
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
        {t('common.done')}
      </Text>
    </Touchable>
  );
}

/** Previous, Next and Done above the keyboard. The library's own buttons have English-only labels. */
export function FieldToolbar(): ReactElement {
  const { colors } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const palette = {
    primary: colors.primary,
    disabled: colors.control,
    background: colors.surfaceMuted,
    ripple: colors.border,
  };
  return (
    <KeyboardToolbar aria-hidden={!isKeyboardVisible} theme={{ light: palette, dark: palette }}>
      <KeyboardToolbar.Prev button={PreviousButton} />
      <KeyboardToolbar.Next button={NextButton} />
      <KeyboardToolbar.Done button={DoneButton} />
    </KeyboardToolbar>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: GUTTER, justifyContent: 'center' },
});
