import type { TFunction } from 'i18next';

import type { Formatters } from '../../common/formatting/createFormatters';
import {
  formatInputValue,
  type NumberWordsInputs,
} from '../../common/history/tools/numberWordsHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import type { WordsLanguage } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { spellInputs } from './spellInputs';

/** The report adds the spelling in each of `otherLanguages`. */
export function createWordsResult(
  inputs: NumberWordsInputs,
  otherLanguages: WordsLanguage[],
  formatters: Formatters,
  t: TFunction,
): ToolResult {
  const words = spellInputs(inputs);
  const createRow = (language: WordsLanguage) => ({
    label: getNativeLanguageName(language),
    value: spellInputs({ ...inputs, language }),
  });
  return {
    copyText: words,
    numericValue: inputs.value,
    calculation: { tool: 'words', inputs, result: words },
    createReport: () => ({
      title: t('tools.words'),
      inputs: [{ label: t('numberWords.number'), value: formatInputValue(inputs, formatters) }],
      results: [createRow(inputs.language), ...otherLanguages.map(createRow)],
    }),
  };
}
