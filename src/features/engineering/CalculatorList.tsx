import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { CALCULATOR_IDS, type CalculatorId } from '../../domain/engineering/EngineeringProblem';
import { formatFormula } from '../../domain/engineering/formatFormula';
import { findRearrangement } from '../../domain/engineering/rearrangementChoices';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { Text } from '../../ui/Text';
import { KEY_GAP, RADII } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { Diagram } from './diagrams/Diagram';

/** Scales with the font, so that large text gets one column. */
const MIN_TILE_WIDTH = 136;

export function CalculatorList({
  onOpen,
}: {
  onOpen: (calculatorId: CalculatorId) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMath } = useFormatters();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);

  function renderTile(calculatorId: CalculatorId) {
    const name = t(`engineering.calculators.${calculatorId}`);
    const { variantId, target } = findRearrangement(calculatorId);
    return (
      <Touchable
        key={calculatorId}
        label={name}
        onPress={() => onOpen(calculatorId)}
        style={[styles.tile, { minWidth, backgroundColor: colors.surface }]}
      >
        <View style={styles.diagram}>
          <Diagram calculatorId={calculatorId} variantId={variantId} />
        </View>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textMuted">
          {formatMath(formatFormula(target))}
        </Text>
      </Touchable>
    );
  }

  return (
    <ToolScreen title={t('tools.eng')}>
      <View style={styles.grid}>{CALCULATOR_IDS.map(renderTile)}</View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  tile: { flexGrow: 1, flexBasis: '40%', padding: 12, borderRadius: RADII.card, gap: 2 },
  diagram: { marginBottom: 6, alignItems: 'center' },
});
