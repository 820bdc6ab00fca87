import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useIsKeyboardVisible } from '../../ui/screen/keyboard';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useLifecycleListener } from '../lifecycle/useLifecycleListener';
import { useAds } from './AdsContext';

/** The most that leaves room for the scientific keypad on a 640 pt screen. */
const BANNER_HEIGHT = 50;

/** The ad slot above the tab bar. It has no height until an ad has loaded. */
export function AdBanner(): ReactElement {
  const { Banner } = useServices().ads;
  const { colors } = useTheme();
  const { canRequestAds, isLayoutLocked } = useAds();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isLoaded, setIsLoaded] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  useLifecycleListener('foreground', () => {
    if (!isLoaded) {
      setRetryCount(retryCount + 1);
    }
  });

  const hasAd = canRequestAds && isLoaded;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isLayoutLocked && isExpanded !== hasAd) {
    setIsExpanded(hasAd);
  }

  const isVisible = isExpanded && !isKeyboardVisible;
  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.slot,
        { height: isVisible ? BANNER_HEIGHT : 0, backgroundColor: colors.surfaceMuted },
      ]}
    >
      {canRequestAds && (
        <Banner
          key={retryCount}
          maxHeight={BANNER_HEIGHT}
          onLoad={() => setIsLoaded(true)}
          onFailure={() => setIsLoaded(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
