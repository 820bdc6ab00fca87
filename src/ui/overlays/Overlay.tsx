import { useEffect, useEffectEvent, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { useRequiredContext } from '../useRequiredContext';
import { OverlayContext } from './OverlayHost';

function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/**
 * Renders `children` in the `OverlayHost`, above a scrim. They receive the host's contexts, not the
 * screen's, and new props one render late, so a text input's state must live inside `children`.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): null {
  const id = useId();
  const setOverlay = useRequiredContext(OverlayContext, 'OverlayHost');

  useLayoutEffect(() => {
    setOverlay(
      id,
      <>
        <Scrim onPress={onClose} />
        {children}
      </>,
    );
  });
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}
