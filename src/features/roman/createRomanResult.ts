import type { TFunction } from 'i18next';

import type { ToolResult } from '../../common/result-actions/ToolResult';
import type { RomanConversion } from '../../domain/roman/convertRomanInput';

export function createRomanResult(
  { direction, number, numeral, parts }: RomanConversion,
  t: TFunction,
): ToolResult {
  const numberRow = { label: t('roman.number'), value: number };
  const numeralRow = { label: t('roman.numeral'), value: numeral };
  const [source, target] =
    direction === 'toNumeral' ? [numberRow, numeralRow] : [numeralRow, numberRow];
  return {
    copyText: target.value,
    numericValue: number,
    calculation: { tool: 'roman', inputs: { source: source.value }, result: target.value },
    createReport: () => ({
      title: t('tools.roman'),
      inputs: [source],
      results: [target],
      steps: parts.map(({ symbol, value }) => ({ label: symbol, value: String(value) })),
    }),
  };
}
