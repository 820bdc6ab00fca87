import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { ResultActions } from '../../common/result-actions/ResultActions';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { StackScreenProps } from '../../common/routes/routes';
import { toTerm } from '../../domain/fractions/Equation';
import { formatEquation } from '../../domain/fractions/formatEquation';
import {
  FRACTION_OPERATORS,
  type FractionProblem,
  type OperandId,
} from '../../domain/fractions/FractionProblem';
import { solveFractions } from '../../domain/fractions/solveFractions';
import { ExpandableSection } from '../../ui/ExpandableSection';
import { ResetButton } from '../../ui/ResetButton';
import { ResultCard } from '../../ui/result/ResultCard';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createFractionResult } from './createFractionResult';
import { FractionSteps } from './FractionSteps';
import { OperandsCard } from './OperandsCard';
import { ResultForms } from './ResultForms';
import { readParts, useOperandFields, type OperandFields } from './useOperandFields';

const BINARY_OPERATIONS = ['add', 'subtract', 'multiply', 'divide'] as const;
const ZERO_RATIO = { numerator: 0n, denominator: 1n };

export function FractionsScreen({ route }: StackScreenProps<'fraction'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const inputs = route.params?.inputs;
  const [operation, setOperation] = useState(inputs?.operation ?? 'add');
  const first = useOperandFields(inputs?.first);
  const second = useOperandFields(inputs?.operation === 'simplify' ? undefined : inputs?.second);

  const problem: FractionProblem =
    operation === 'simplify'
      ? { operation, first: readParts(first) }
      : { operation, first: readParts(first), second: readParts(second) };
  const outcome = solveFractions(problem);
  const solution = outcome.status === 'ok' ? outcome.value : undefined;
  const result = solution ? createFractionResult(problem, solution, { ...formatters, t }) : null;
  const resultText =
    solution &&
    formatters.formatMath(formatEquation([toTerm(solution.ratio)], formatters.numberFormat));
  const prompt = operation === 'simplify' ? t('fractions.promptOne') : t('fractions.promptBoth');

  function attachError(operandId: OperandId, fields: OperandFields): OperandFields {
    if (outcome.status !== 'error' || outcome.operandId !== operandId) {
      return fields;
    }
    const errorMessage = t(`fractions.errors.${outcome.code}`);
    return { ...fields, [outcome.part]: { ...fields[outcome.part], errorMessage } };
  }

  const clearFields = () =>
    [...Object.values(first), ...Object.values(second)].forEach((field) => field.setValue(null));

  return (
    <ToolScreen
      title={t('tools.fraction')}
      resultSummary={{ label: t('common.result'), value: resultText }}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={clearFields} />
        </>
      }
    >
      <OperandsCard
        operation={operation}
        first={attachError('first', first)}
        second={attachError('second', second)}
      />
      <SegmentedControl
        options={[
          ...BINARY_OPERATIONS.map((value) => ({
            value,
            label: FRACTION_OPERATORS[value],
            spokenLabel: t(`keys.${value}`),
          })),
          { value: 'simplify', label: t('fractions.simplify') },
        ]}
        value={operation}
        onChange={setOperation}
      />
      <ResultCard
        label={t('common.result')}
        prompt={solution ? undefined : prompt}
        footer={<ResultActions result={result} />}
      >
        <ResultForms ratio={solution?.ratio ?? ZERO_RATIO} />
      </ResultCard>
      {solution && (
        <ExpandableSection title={t('common.steps')} isInitiallyExpanded>
          <FractionSteps steps={solution.steps} />
        </ExpandableSection>
      )}
    </ToolScreen>
  );
}
