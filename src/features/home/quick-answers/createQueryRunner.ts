import type { TFunction } from 'i18next';

import { createFormatters } from '../../../common/formatting/createFormatters';
import { getUnitNames } from '../../../common/units/getUnitNames';
import { getRegionalLanguage } from '../../../domain/languages/getRegionalLanguage';
import { getDecimalSeparator } from '../../../domain/numbers/NumberFormat';
import { answerQuery, MAX_QUERY_LENGTH } from '../../../domain/quick-answers/answerQuery';
import { createKeywordSearch } from '../../../domain/quick-answers/createKeywordSearch';
import { createVocabulary } from '../../../domain/quick-answers/createVocabulary';
import type { QueryContext } from '../../../domain/quick-answers/QueryContext';
import type { QueryError } from '../../../domain/quick-answers/QuickAnswer';
import type { DeviceLocale } from '../../../domain/settings/DeviceLocale';
import type { Settings } from '../../../domain/settings/Settings';
import { getUnit } from '../../../domain/units/units';
import { describeAnswer, type AnswerDescription } from './describeAnswer';
import { listDestinations, type Destination } from './listDestinations';
import { translateWithEnglish } from './translateWithEnglish';

export interface QueryResults {
  primaryAnswers: AnswerDescription[];
  secondaryAnswers: AnswerDescription[];
  /** Says how a number such as "1,234" was read. */
  readingHint: string | undefined;
  error: QueryError | undefined;
  destinations: Destination[];
}

function createQueryContext(
  { uiLanguage: language, numberFormat, angleMode, defaultCurrency }: Settings,
  { regionCode, timeZone }: DeviceLocale,
  t: TFunction,
): Omit<QueryContext, 'timestamp'> {
  return {
    language,
    wordsLanguage: getRegionalLanguage(language, regionCode),
    decimalSeparator: getDecimalSeparator(numberFormat),
    angleMode,
    defaultCurrency,
    deviceZone: timeZone,
    findUnitIds: getUnitNames(language, t).findUnitIds,
    vocabulary: createVocabulary((listId) =>
      listId === 'words' || listId === 'roman'
        ? translateWithEnglish(`quickAnswers.keywords.tools.${listId}`, t)
        : translateWithEnglish(`quickAnswers.vocabulary.${listId}`, t),
    ),
  };
}

/** A unit category is also found by the name or symbol of any of its units. */
function createDestinationSearch(t: TFunction, findUnitIds: QueryContext['findUnitIds']) {
  const destinations = listDestinations(t);
  const searchKeywords = createKeywordSearch(destinations);
  return (query: string): Destination[] => {
    const categories: string[] = findUnitIds(query).map((unitId) => getUnit(unitId).category);
    const unitMatches = destinations.filter(
      ({ tool, sectionId = '' }) => tool === 'unit' && categories.includes(sectionId),
    );
    return [...new Set([...searchKeywords(query), ...unitMatches])];
  };
}

/** Returns `runQuery`, which does all the work of one keystroke short of rendering. */
export function createQueryRunner(
  settings: Settings,
  deviceLocale: DeviceLocale,
  t: TFunction,
): (query: string, timestamp: number) => QueryResults {
  const queryContext = createQueryContext(settings, deviceLocale, t);
  const formatters = createFormatters(settings.uiLanguage, settings.numberFormat, deviceLocale);
  let search: ReturnType<typeof createDestinationSearch> | undefined;
  const getSearch = () => (search ??= createDestinationSearch(t, queryContext.findUnitIds));

  return (query, timestamp) => {
    const { answers, error, ambiguousValues } = answerQuery(query, { ...queryContext, timestamp });
    const describeAnswers = (isSecondary: boolean) =>
      answers
        .filter((answer) => Boolean(answer.isSecondary) === isSecondary)
        .map((answer) => describeAnswer(answer, { ...formatters, t }));
    // A word such as "mix" or "pi" has an answer, and may still be the start of a search.
    const isSearch = (answers.length === 0 && error === undefined) || /^[a-z ]+$/i.test(query);
    const value = formatters.formatMath(ambiguousValues.join('; '));
    return {
      primaryAnswers: describeAnswers(false),
      secondaryAnswers: describeAnswers(true),
      readingHint: ambiguousValues.length > 0 ? t('numberInput.readAs', { value }) : undefined,
      error,
      destinations: isSearch && query.length <= MAX_QUERY_LENGTH ? getSearch()(query) : [],
    };
  };
}
