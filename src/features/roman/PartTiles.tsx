import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RomanPart } from '../../domain/roman/convertRomanInput';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { LEFT_TO_RIGHT, RADII } from '../../ui/theme/metrics';

const MAX_SINGLE_ROW_COUNT = 7;

/** Shows each symbol above its value. */
export function PartTiles({
  parts,
  color,
}: {
  parts: readonly RomanPart[];
  color: ColorName;
}): ReactElement {
  return (
    <View style={[styles.tiles, LEFT_TO_RIGHT]}>
      {parts.map(({ symbol, value }, index) => (
        <Card
          key={index}
          accessible
          aria-label={`${symbol} = ${value}`}
          style={[styles.tile, parts.length <= MAX_SINGLE_ROW_COUNT && styles.stretchedTile]}
        >
          <Text variant="heading" color={color}>
            {symbol}
          </Text>
          <Text variant="caption" color="textMuted">
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stretchedTile: { flexGrow: 1, maxWidth: 96 },
  tile: {
    minWidth: 41,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: RADII.button,
    alignItems: 'center',
  },
});
