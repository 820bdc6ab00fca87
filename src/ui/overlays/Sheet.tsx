import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { KEYBOARD_TOOLBAR_HEIGHT, useIsKeyboardVisible } from '../screen/keyboard';
import { Text } from '../Text';
import {
  CARD_GAP,
  GUTTER,
  MAX_CONTENT_WIDTH,
  RADII,
  TRANSITION_DURATION_MS,
} from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Overlay } from './Overlay';

const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Gives the sheet its full height and no scroll view, for content that has its own list. */
  isFullHeight?: boolean;
}

function useDragToClose(onClose: () => void) {
  const dragOffset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  return { gesture, dragStyle };
}

function SheetPanel({
  title,
  onClose,
  isFullHeight = false,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? KEYBOARD_TOOLBAR_HEIGHT : insets.bottom;
  const { gesture, dragStyle } = useDragToClose(onClose);
  // A slide ends at the position measured at its start, so the sliding view must never resize.
  return (
    <Animated.View
      entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
      exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + CARD_GAP }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: colors.background, borderColor: colors.border, paddingBottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.control }]} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A bottom sheet, open for as long as it is mounted. `Overlay` states the rules for `children`. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopWidth: 1,
    borderTopStartRadius: 28,
    borderTopEndRadius: 28,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 8,
    borderRadius: RADII.pill,
    opacity: 0.45,
  },
  header: {
    paddingStart: 20,
    paddingEnd: 8,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: CARD_GAP },
});
