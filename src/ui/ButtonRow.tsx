import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from './theme/metrics';

/** Lays two buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={styles.button}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // A minimum on the cell itself would not count toward its share of the free space.
  button: { minWidth: 128 },
});
