import { StyleSheet } from 'react-native';

import { CARD_GAP, GUTTER, MIN_ROW_HEIGHT } from './theme/metrics';

/** The layout shared by the rows of a `RowGroup`. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
  },
  fill: { flex: 1 },
});
