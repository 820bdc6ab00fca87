import type { SummaryContext } from '../../common/history/ToolHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { formatQuantity } from '../../common/units/formatQuantity';
import { formatUnitDefinition } from '../../common/units/formatUnitDefinition';
import { getUnitNames } from '../../common/units/getUnitNames';
import type { Report, ReportRow } from '../../domain/report/Report';
import type { Conversion } from '../../domain/units/convertToCategory';
import { formatConversionFormula } from '../../domain/units/formatConversionFormula';
import { hasArithmetic, roundToInputDigits } from '../../domain/units/keypad/KeypadInput';
import type { UnitPair } from '../../domain/units/UnitPair';
import { roundToTenDigits } from '../../domain/units/unitRounding';
import { formatMixedQuantities } from './formatMixedQuantities';

interface CompletedConversion {
  expression: string;
  value: string;
  pair: UnitPair;
  conversion: Conversion;
}

function listDefinitions({ fromUnitId, toUnitId }: UnitPair, context: SummaryContext): ReportRow[] {
  return [fromUnitId, toUnitId]
    .flatMap((unitId) => formatUnitDefinition(unitId, context) ?? [])
    .map((definition) => ({ label: context.t('units.definition'), value: definition }));
}

function createReport(
  { value, pair, conversion }: CompletedConversion,
  context: SummaryContext,
): Report {
  const { t, language, numberFormat, formatMath } = context;
  const { getUnitName } = getUnitNames(language, t);
  const tenDigitValue = roundToTenDigits(conversion.unroundedValue);
  const resultText = formatQuantity(tenDigitValue, pair.toUnitId, context);
  const relation = conversion.unroundedValue.equals(tenDigitValue) ? '=' : '≈';
  const formula = `${formatConversionFormula(value, pair, numberFormat)} ${relation} ${resultText}`;
  const mixedText = formatMixedQuantities(conversion, context);
  const mixedNames = conversion.mixedQuantities?.map(({ unitId }) => getUnitName(unitId)) ?? [];
  return {
    title: t('tools.unit'),
    inputs: [
      {
        label: getUnitName(pair.fromUnitId),
        value: formatQuantity(value, pair.fromUnitId, context),
      },
    ],
    results: [
      { label: getUnitName(pair.toUnitId), value: resultText },
      ...(mixedText === undefined ? [] : [{ label: mixedNames.join(' + '), value: mixedText }]),
    ],
    steps: [
      ...listDefinitions(pair, context),
      { label: t('units.formula'), value: formatMath(formula) },
    ],
  };
}

export function createUnitsResult(
  completed: CompletedConversion,
  context: SummaryContext,
): ToolResult {
  const { expression, value, pair, conversion } = completed;
  return {
    copyText: context.formatPlainNumber(roundToTenDigits(conversion.unroundedValue)),
    numericValue: roundToInputDigits(conversion.unroundedValue),
    calculation: {
      tool: 'unit',
      inputs: { ...pair, value, ...(hasArithmetic(expression) && { expression }) },
      result: conversion.sixDigitValue,
    },
    createReport: () => createReport(completed, context),
  };
}
