import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUnit, type UnitId } from '../../domain/units/units';
import { OptionRow } from '../../ui/overlays/OptionRow';
import { rowStyles } from '../../ui/rowStyles';
import { ICON_SIZE, MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useFormatters } from '../formatting/useFormatters';
import { formatUnitDefinition } from './formatUnitDefinition';
import { useFavoriteUnits } from './useFavoriteUnits';
import { useUnitNames } from './useUnitNames';

interface UnitOptionRowProps {
  unitId: UnitId;
  isSelected: boolean;
  onPress: () => void;
}

/** A unit in the picker: its name, its symbol or definition, and the favorite toggle. */
export function UnitOptionRow({ unitId, isSelected, onPress }: UnitOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const name = useUnitNames().getUnitName(unitId);
  const [favoriteUnitIds, toggleFavorite] = useFavoriteUnits();
  const isFavorite = favoriteUnitIds.includes(unitId);
  const caption =
    formatUnitDefinition(unitId, formatters) ?? formatters.formatMath(getUnit(unitId).symbol);
  return (
    <View style={styles.row}>
      <View style={rowStyles.fill}>
        <OptionRow
          option={{ value: unitId, label: name, caption }}
          isSelected={isSelected}
          onPress={onPress}
        />
      </View>
      <Touchable
        role="checkbox"
        label={t('units.favorite', { name })}
        aria-checked={isFavorite}
        onPress={() => toggleFavorite(unitId)}
        style={styles.favorite}
      >
        <Star
          size={ICON_SIZE}
          strokeWidth={1.7}
          color={isFavorite ? colors.orange : colors.control}
          fill={isFavorite ? colors.accent : 'none'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  favorite: { width: MIN_TOUCH_SIZE, paddingStart: 4, justifyContent: 'center' },
});
