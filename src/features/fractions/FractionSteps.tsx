import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import type { Equation } from '../../domain/fractions/Equation';
import type { FractionStep } from '../../domain/fractions/fractionSteps';
import { StepList, type Step } from '../../ui/StepList';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { describeStep } from './createFractionResult';
import { StackedTerm } from './StackedTerm';

function StackedEquation({ equation }: { equation: Equation }) {
  return (
    <View style={[styles.equation, LEFT_TO_RIGHT]}>
      {equation.map((token, index) =>
        typeof token === 'string' ? (
          <Text key={index} variant="bodyStrong">
            {token}
          </Text>
        ) : (
          <StackedTerm key={index} term={token} />
        ),
      )}
    </View>
  );
}

export function FractionSteps({ steps }: { steps: FractionStep[] }): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };

  function renderStep(step: FractionStep): Step {
    const { label, value } = describeStep(step, context);
    if (step.equations.length === 0) {
      return { label, value };
    }
    const equations = (
      <View accessible role="math" aria-label={value} style={styles.equations}>
        {step.equations.map((equation, index) => (
          <StackedEquation key={index} equation={equation} />
        ))}
      </View>
    );
    return { label, value: equations };
  }

  return <StepList steps={steps.map(renderStep)} />;
}

const styles = StyleSheet.create({
  equations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: 8 },
  equation: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
