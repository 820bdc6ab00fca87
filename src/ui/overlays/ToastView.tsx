import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { DARK_COLORS } from '../theme/colors';
import { GUTTER, RADII, TRANSITION_DURATION_MS } from '../theme/metrics';
import { ResultThemeProvider } from '../theme/ThemeContext';
import { Touchable } from '../Touchable';

/** Clears the tab bar with its ad, a screen footer and the keyboard toolbar. */
const BOTTOM_OFFSET = 120;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function ToastView({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { message, isError, action } = toast;
  return (
    <ResultThemeProvider>
      <View
        style={[
          styles.container,
          !action && styles.inert,
          { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET },
        ]}
      >
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={styles.toast}
        >
          <Icon
            source={isError ? CircleAlert : CircleCheck}
            color={isError ? 'danger' : 'success'}
            size={20}
          />
          <Text role="status" variant="label" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              label={action.label}
              hitSlop={14}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <Text variant="label" color="accent" style={styles.action}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </ResultThemeProvider>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: DARK_COLORS.surfaceRaised,
    boxShadow: '0 6px 20px rgba(12, 14, 22, 0.3)',
  },
  message: { flexShrink: 1 },
  action: { paddingStart: 8 },
});
