import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatUnitDefinition } from '../../common/units/formatUnitDefinition';
import { UnitButton } from '../../common/units/UnitButton';
import { useUnitNames } from '../../common/units/useUnitNames';
import type { Conversion } from '../../domain/units/convertToCategory';
import { roundToTenDigits } from '../../domain/units/unitRounding';
import type { UnitId } from '../../domain/units/units';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { ResultCard } from '../../ui/result/ResultCard';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatMixedQuantities } from './formatMixedQuantities';
import { valueLineStyles } from './valueLineStyles';

/** Extends the 18 pt line to 44 pt without reaching the unit chip above it. */
const FORMULA_HIT_SLOP = { top: 6, bottom: 20, left: 12, right: 20 };

/** Fits a long word at normal text size. */
const MIN_MESSAGE_WIDTH = 120;

interface DetailLineProps {
  conversion: Conversion;
  onFormulaPress: () => void;
}

function DetailLine({ conversion, onFormulaPress }: DetailLineProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const tenDigitValue = roundToTenDigits(conversion.unroundedValue);
  const mixedText = formatMixedQuantities(conversion, formatters);
  return (
    <>
      <View style={styles.details}>
        {tenDigitValue !== conversion.sixDigitValue && (
          <Text variant="caption" color="textMuted" style={styles.detail}>
            {formatters.formatNumber(tenDigitValue)}
          </Text>
        )}
        {mixedText !== undefined && (
          <Text variant="captionStrong" style={styles.detail}>
            {mixedText}
          </Text>
        )}
      </View>
      <Touchable label={t('units.formula')} hitSlop={FORMULA_HIT_SLOP} onPress={onFormulaPress}>
        <Icon source={Info} color="textMuted" size={18} />
      </Touchable>
    </>
  );
}

interface ConversionCardProps {
  conversion?: Conversion;
  errorMessage?: string;
  unitId: UnitId;
  onUnitPress: () => void;
  onFormulaPress: () => void;
}

/** The result and its unit. The unit can be changed also while there is no result. */
export function ConversionCard({
  conversion,
  errorMessage,
  unitId,
  onUnitPress,
  onFormulaPress,
}: ConversionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unitName = useUnitNames().getUnitName(unitId);
  const valueText = conversion && formatters.formatNumber(conversion.sixDigitValue);
  const minMessageWidth = MIN_MESSAGE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  useAnnouncement(errorMessage ?? (valueText && `${unitName}, ${valueText}`));
  return (
    <ResultCard
      label={unitName}
      accessory={
        <Text variant="caption" color="textMuted" align="end" style={styles.definition}>
          {formatUnitDefinition(unitId, formatters)}
        </Text>
      }
      style={styles.card}
    >
      <View>
        <View style={[valueLineStyles.line, styles.valueLine]}>
          {valueText === undefined ? (
            <Text
              variant="bodyStrong"
              color={errorMessage ? 'danger' : 'textMuted'}
              style={[valueLineStyles.value, { width: minMessageWidth }]}
            >
              {errorMessage ?? t('units.prompt')}
            </Text>
          ) : (
            <FittedText minFontSize={16} style={valueLineStyles.value}>
              {valueText}
            </FittedText>
          )}
          <UnitButton label={t('units.toUnit')} unitId={unitId} onPress={onUnitPress} />
        </View>
        <View style={styles.detailLine}>
          {conversion && <DetailLine conversion={conversion} onFormulaPress={onFormulaPress} />}
        </View>
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 20, paddingBottom: 12, gap: 0 },
  definition: { flexShrink: 1 },
  valueLine: { minHeight: 52 },
  detailLine: { minHeight: 18, flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  detail: { maxWidth: '100%' },
});
