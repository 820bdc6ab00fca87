import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEY_GAP, LEFT_TO_RIGHT } from '../theme/metrics';

const MIN_KEY_HEIGHT = 36;

/** A row of keys that is `height` tall and shrinks to `MIN_KEY_HEIGHT` when space is short. */
export function KeyRow({ height, children }: PropsWithChildren<{ height: number }>): ReactElement {
  return <View style={[styles.row, LEFT_TO_RIGHT, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, minHeight: MIN_KEY_HEIGHT, flexDirection: 'row', gap: KEY_GAP },
});
