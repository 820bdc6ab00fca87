import { getUnitNames } from '../src/common/units/getUnitNames';
import { answerQuery } from '../src/domain/quick-answers/answerQuery';
import { createVocabulary } from '../src/domain/quick-answers/createVocabulary';
import { createI18n } from '../src/i18n/createI18n';
import { loadTranslations } from '../src/i18n/loadTranslations';

const { t } = createI18n('en');
const { vocabulary, keywords } = loadTranslations('en').quickAnswers;
const ENGLISH_WORD_LISTS = { ...keywords.tools, ...vocabulary };

/** Answers `query` in New York on 8 January 2027. `wordLists` extend the English ones. */
export function runQuery(query, { wordLists = {}, language = 'en', ...context } = {}) {
  return answerQuery(query, {
    language,
    wordsLanguage: language,
    decimalSeparator: 'dot',
    angleMode: 'deg',
    defaultCurrency: 'USD',
    timestamp: Date.parse('2027-01-08T14:41:00Z'),
    deviceZone: 'America/New_York',
    vocabulary: createVocabulary((id) => `${wordLists[id] ?? ''},${ENGLISH_WORD_LISTS[id]}`),
    findUnitIds: getUnitNames(language, t).findUnitIds,
    ...context,
  });
}

/** Returns the answers that get a card of their own. */
export function listPrimaryAnswers(query, options) {
  return runQuery(query, options).answers.filter(({ isSecondary }) => !isSecondary);
}

export function listResults(query, options) {
  return listPrimaryAnswers(query, options).map(({ result }) => result);
}
