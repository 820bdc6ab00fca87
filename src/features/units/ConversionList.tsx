import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFavoriteUnits } from '../../common/units/useFavoriteUnits';
import type { Conversions } from '../../domain/units/convertToCategory';
import { getPairCategory, type UnitPair } from '../../domain/units/UnitPair';
import { listUnitIds, type UnitId } from '../../domain/units/units';
import { RowGroupItem } from '../../ui/Card';
import { RADII } from '../../ui/theme/metrics';
import { ConversionRow } from './ConversionRow';

/** Every key changes every mounted row, so few rows are mounted beyond the visible ones. */
const DRAW_DISTANCE = 100;

interface ConversionListProps {
  pair: UnitPair;
  conversions: Conversions;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  onSelect: (unitId: UnitId) => void;
}

/** The value in the category's other units, favorites first. */
export function ConversionList({
  pair,
  conversions,
  header,
  scrollResetKey,
  onSelect,
}: ConversionListProps): ReactElement {
  const list = useRef<FlashListRef<UnitId>>(null);
  const [favoriteUnitIds] = useFavoriteUnits();
  const otherUnitIds = listUnitIds(getPairCategory(pair)).filter(
    (unitId) => unitId !== pair.fromUnitId && unitId !== pair.toUnitId,
  );
  const unitIds = [
    ...otherUnitIds.filter((unitId) => favoriteUnitIds.includes(unitId)),
    ...otherUnitIds.filter((unitId) => !favoriteUnitIds.includes(unitId)),
  ];

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={unitIds}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(unitId) => unitId}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: unitId, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === unitIds.length - 1}>
            <ConversionRow
              unitId={unitId}
              conversion={conversions[unitId]}
              onPress={() => onSelect(unitId)}
            />
          </RowGroupItem>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
