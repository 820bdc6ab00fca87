import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatFormula } from '../../domain/engineering/formatFormula';
import type { Solution } from '../../domain/engineering/solveProblem';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme/metrics';
import { Diagram } from './diagrams/Diagram';
import { OutputRow } from './OutputRow';
import type { EngineeringForm } from './useEngineeringForm';

interface FormulaCardProps {
  form: EngineeringForm;
  solution?: Solution;
}

/** The diagram with the target marked, the formulas, their intermediate results and assumptions. */
export function FormulaCard({ form, solution }: FormulaCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath } = useFormatters();
  const { calculatorId, variantId, targetId } = form.problem;
  const { before, target, after } = form.rearrangement;
  return (
    <RowGroup>
      <View style={styles.figure}>
        <Diagram calculatorId={calculatorId} variantId={variantId} targetId={targetId} />
        <View style={styles.formulas}>
          <Text variant="header">{formatMath(formatFormula(target))}</Text>
          {[...before, ...after].map((formula) => (
            <Text key={formula.outputId} variant="caption" color="textMuted">
              {formatMath(formatFormula(formula))}
            </Text>
          ))}
        </View>
      </View>
      {before.map(({ outputId }) => (
        <View key={outputId} style={styles.output}>
          <OutputRow quantityId={outputId} form={form} solution={solution} />
        </View>
      ))}
      <View style={styles.assumptions}>
        <Text role="heading" variant="captionStrong">
          {t('engineering.assumptionsTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`engineering.assumptions.${calculatorId}`)}
        </Text>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figure: {
    padding: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    columnGap: 8,
    rowGap: 4,
  },
  formulas: { flexShrink: 1, gap: 2 },
  output: { paddingHorizontal: GUTTER },
  assumptions: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 2 },
});
