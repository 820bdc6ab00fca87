import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionRow } from '../../../ui/ActionRow';
import { GUTTER } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

/** An `ActionRow` that shows a spinner and ignores presses while `isBusy`. */
export function BusyActionRow({
  isBusy,
  ...rowProps
}: ComponentProps<typeof ActionRow> & { isBusy: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-busy={isBusy} style={styles.row}>
      <ActionRow {...rowProps} isDisabled={isBusy} />
      {isBusy && <ActivityIndicator color={colors.primary} style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  spinner: { position: 'absolute', end: GUTTER },
});
