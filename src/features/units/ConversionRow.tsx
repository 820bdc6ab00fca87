import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { useUnitNames } from '../../common/units/useUnitNames';
import type { Conversion } from '../../domain/units/convertToCategory';
import { getUnitSymbol, type UnitId } from '../../domain/units/units';
import { rowStyles } from '../../ui/rowStyles';
import { Text } from '../../ui/Text';
import { CARD_GAP, LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { formatMixedQuantities } from './formatMixedQuantities';

interface ConversionRowProps {
  unitId: UnitId;
  conversion?: Conversion;
  onPress: () => void;
}

export function ConversionRow({ unitId, conversion, onPress }: ConversionRowProps): ReactElement {
  const formatters = useFormatters();
  const unitName = useUnitNames().getUnitName(unitId);
  const valueText = conversion && formatters.formatNumber(conversion.sixDigitValue);
  const mixedText = conversion && formatMixedQuantities(conversion, formatters);
  const isMajorUnit = conversion?.mixedQuantities?.[0]?.unitId === unitId;
  return (
    <Touchable
      label={unitName}
      aria-valuetext={valueText}
      onPress={onPress}
      style={[rowStyles.row, styles.row]}
    >
      <View style={styles.content}>
        <Text style={styles.name}>{unitName}</Text>
        <View style={styles.values}>
          <View style={[styles.quantity, LEFT_TO_RIGHT]}>
            <Text variant="bodyStrong" color={valueText ? 'text' : 'textMuted'} isTabular>
              {valueText ?? '—'}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatters.formatMath(getUnitSymbol(unitId))}
            </Text>
          </View>
          {isMajorUnit && (
            <Text variant="caption" color="textMuted" isTabular>
              {mixedText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 5 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: CARD_GAP,
  },
  name: { flexGrow: 1, flexBasis: '35%' },
  values: { maxWidth: '100%', alignItems: 'flex-end' },
  quantity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
