import type { SummaryContext } from '../../common/history/ToolHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { fillFormula, formatFormula } from '../../domain/engineering/formatFormula';
import { formatMeasurement } from '../../domain/engineering/formatMeasurement';
import { getChosenUnitId, type QuantityId } from '../../domain/engineering/quantities';
import { convertFromSi, convertToSi } from '../../domain/engineering/quantityUnits';
import { getVariantKind } from '../../domain/engineering/rearrangementChoices';
import type { Solution } from '../../domain/engineering/solveProblem';
import type { Report, ReportRow } from '../../domain/report/Report';
import { roundToTenDigits } from '../../domain/units/unitRounding';
import { formatQuantityLabel } from './formatQuantityLabel';

const RPM_UNIT_ID = 'revolution-per-minute';

/** Formats an input as it was typed, and an output to ten digits. */
function formatValue(
  { problem, values }: Solution,
  quantityId: QuantityId,
  { numberFormat }: SummaryContext,
): string {
  const value = problem.values[quantityId] ?? roundToTenDigits(values[quantityId]);
  return formatMeasurement(value, getChosenUnitId(problem.unitIds, quantityId), numberFormat);
}

export function listSteps(solution: Solution, context: SummaryContext): ReportRow[] {
  function formatOperand(quantityId: QuantityId): string {
    const unitId = getChosenUnitId(solution.problem.unitIds, quantityId);
    if (unitId !== 'radian-per-second' && unitId !== 'degree-per-second') {
      return formatValue(solution, quantityId, context);
    }
    // The 2π in a formula turns revolutions into radians, so beside it a speed must be in revolutions.
    const speed = convertFromSi(convertToSi(solution.values[quantityId], unitId), RPM_UNIT_ID);
    return formatMeasurement(roundToTenDigits(speed), RPM_UNIT_ID, context.numberFormat);
  }

  return solution.rearrangement.formulas.map((formula) => {
    const output = solution.values[formula.outputId];
    const relation = output.equals(roundToTenDigits(output)) ? '=' : '≈';
    return {
      label: context.formatMath(formatFormula(formula)),
      value: context.formatMath(
        `${fillFormula(formula, formatOperand)} ${relation} ${formatOperand(formula.outputId)}`,
      ),
    };
  });
}

function createReport(solution: Solution, context: SummaryContext): Report {
  const { t, formatMath } = context;
  const { calculatorId, variantId, targetId } = solution.problem;
  const { inputIds, outputIds } = solution.rearrangement;
  const createRow = (quantityId: QuantityId) => ({
    label: formatQuantityLabel(quantityId, context),
    value: formatMath(formatValue(solution, quantityId, context)),
  });
  // Any other variant only names the inputs that follow.
  const sectionRow = variantId &&
    getVariantKind(calculatorId) === 'section' && {
      label: t('engineering.section'),
      value: t(`engineering.variants.${variantId}`),
    };
  return {
    title: t(`engineering.calculators.${calculatorId}`),
    inputs: [...(sectionRow ? [sectionRow] : []), ...inputIds.map(createRow)],
    results: [createRow(targetId), ...outputIds.filter((id) => id !== targetId).map(createRow)],
    steps: listSteps(solution, context),
    note: {
      title: t('engineering.assumptionsTitle'),
      text: t(`engineering.assumptions.${calculatorId}`),
    },
  };
}

export function createEngineeringResult(solution: Solution, context: SummaryContext): ToolResult {
  const { problem, values } = solution;
  const result = roundToTenDigits(values[problem.targetId]);
  return {
    copyText: context.formatPlainNumber(result),
    numericValue: values[problem.targetId].toString(),
    calculation: { tool: 'eng', inputs: problem, result },
    createReport: () => createReport(solution, context),
  };
}
