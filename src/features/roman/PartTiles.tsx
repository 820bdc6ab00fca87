import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RomanPart } from '../../domain/roman/convertRomanInput';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { LEFT_TO_RIGHT, RADII } from '../../ui/theme/metrics';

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
        <Card key={index} accessible aria-label={`${symbol} = ${value}`} style={styles.tile}>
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
  tile: {
    flexGrow: 1,
    minWidth: 40,
    maxWidth: 96,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: RADII.button,
    alignItems: 'center',
  },
});
