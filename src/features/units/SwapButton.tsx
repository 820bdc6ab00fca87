import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { KEY_GAP, MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';

const RING_WIDTH = 3;

/** Overlaps the cards before and after it, and leaves a gap of `KEY_GAP` between them. */
export function SwapButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: colors.background }]}>
      <IconButton icon={ArrowUpDown} label={t('units.swap')} variant="accent" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    zIndex: 1,
    alignSelf: 'center',
    marginVertical: (KEY_GAP - MIN_TOUCH_SIZE) / 2 - RING_WIDTH,
    padding: RING_WIDTH,
    borderRadius: RADII.pill,
  },
});
