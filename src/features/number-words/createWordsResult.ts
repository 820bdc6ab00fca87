import type { SummaryContext } from '../../common/history/ToolHistory';
import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import type { WordsLanguage } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { spellInputs } from './spellInputs';

/** The report adds the spelling in each of `otherLanguages`. */
export function createWordsResult(
  inputs: NumberWordsInputs,
  otherLanguages: WordsLanguage[],
  { t, formatMoney, formatNumber }: SummaryContext,
): ToolResult {
  const { value, currency } = inputs;
  const words = spellInputs(inputs);
  const createRow = (language: WordsLanguage) => ({
    label: getNativeLanguageName(language),
    value: spellInputs({ ...inputs, language }),
  });
  return {
    copyText: words,
    calculation: { tool: 'words', inputs, result: words },
    createReport: () => ({
      title: t('tools.words'),
      inputs: [
        {
          label: t('numberWords.number'),
          value: currency === null ? formatNumber(value) : formatMoney(value, currency),
        },
      ],
      results: [createRow(inputs.language), ...otherLanguages.map(createRow)],
    }),
  };
}
