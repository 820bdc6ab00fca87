import type { TFunction } from 'i18next';

import type { ExpressionResult } from '../../domain/expression/evaluateExpression';
import { convertUnit } from '../../domain/units/convertUnit';
import type { UnitPair } from '../../domain/units/UnitPair';

/** Returns why the input has no value, or why its value cannot be converted. */
export function getErrorMessage(
  evaluation: ExpressionResult,
  { fromUnitId, toUnitId }: UnitPair,
  t: TFunction,
): string | undefined {
  if (evaluation.status === 'incomplete') {
    return undefined;
  }
  if (evaluation.status === 'error') {
    return t(`calculator.errors.${evaluation.code}`);
  }
  const result = convertUnit(evaluation.value, fromUnitId, toUnitId);
  return result.status === 'error' ? t(`units.errors.${result.code}`) : undefined;
}
