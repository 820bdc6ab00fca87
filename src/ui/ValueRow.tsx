import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import { Text } from './Text';
import { CARD_GAP } from './theme/metrics';

interface ValueRowProps {
  label: string;
  value?: string;
  /** A unit, shown small after the value. */
  suffix?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

/** A label with its value at the end. A value that does not fit moves to a second line. */
export function ValueRow({ label, value, suffix, onPress }: ValueRowProps): ReactElement {
  const spokenValue = [value, suffix].filter(Boolean).join(' ');
  return (
    <RowContainer label={label} aria-valuetext={spokenValue} onPress={onPress}>
      <View style={styles.content}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.value}>
          <Text variant="bodyStrong" align="end" style={styles.shrink}>
            {value}
          </Text>
          {suffix !== undefined && (
            <Text variant="caption" color="textMuted">
              {suffix}
            </Text>
          )}
        </View>
      </View>
      {onPress && <Icon source={ChevronRight} color="textMuted" size={18} isDirectional />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: CARD_GAP,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  shrink: { flexShrink: 1 },
});
