import { normalizeDigits } from '../numbers/normalizeDigits';
import { answerConversion } from './answerConversion';
import { answerExpression } from './answerExpression';
import { answerFractions, answerSingleFraction } from './answerFractions';
import { answerPercentage } from './answerPercentage';
import { answerQuantity } from './answerQuantity';
import { answerRoman } from './answerRoman';
import { answerTime } from './answerTime';
import { answerWords } from './answerWords';
import type { QueryContext } from './QueryContext';
import { listAmbiguousValues } from './queryNumbers';
import type { QueryError, QuickAnswer, Reading } from './QuickAnswer';
import { trimWords } from './WordMatcher';

export const MAX_QUERY_LENGTH = 200;

export interface QueryOutcome {
  answers: QuickAnswer[];
  error: QueryError | undefined;
  /** The values of numbers such as "1,234", which another number format reads differently. */
  ambiguousValues: string[];
}

type QueryReader = (query: string, context: QueryContext) => Reading[];

/** The first of these that recognises a query decides alone: "1/2÷1/3" is not 1 ÷ 2 ÷ 1 ÷ 3. */
const EXCLUSIVE_READERS: QueryReader[] = [
  answerPercentage,
  answerFractions,
  answerConversion,
  answerTime,
];

/** The first of these that recognises a query leads, and the others add secondary answers. */
const OVERLAPPING_READERS: QueryReader[] = [
  answerExpression,
  answerSingleFraction,
  answerQuantity,
  answerWords,
  answerRoman,
];

function normalizeQuery(text: string, { vocabulary }: QueryContext): string {
  const query = normalizeDigits(text)
    .replace(/[?¿؟？]/g, '')
    // The hyphen that joins a Hebrew preposition to a number is not a minus sign.
    .replace(/([א-ת])[-־]/g, '$1 ')
    .replace(/ +/g, ' ')
    .replace(/=\s*$/, '');
  return trimWords(query, vocabulary.question);
}

function listReadings(query: string, context: QueryContext): Reading[] {
  for (const readQuery of EXCLUSIVE_READERS) {
    const readings = readQuery(query, context);
    if (readings.length > 0) {
      return readings;
    }
  }
  const [leadingReadings = [], ...otherReadings] = OVERLAPPING_READERS.map((readQuery) =>
    readQuery(query, context),
  ).filter((readings) => readings.length > 0);
  const otherAnswers = otherReadings.flat().filter((reading) => reading.status === 'ok');
  return [...leadingReadings, ...otherAnswers.map((answer) => ({ ...answer, isSecondary: true }))];
}

/** Returns every valid reading of `text`. Text over `MAX_QUERY_LENGTH` can only be an expression. */
export function answerQuery(text: string, context: QueryContext): QueryOutcome {
  const isTooLong = text.length > MAX_QUERY_LENGTH;
  const query = isTooLong ? normalizeDigits(text) : normalizeQuery(text, context);
  const readings = isTooLong ? answerExpression(query, context) : listReadings(query, context);
  return {
    answers: readings.filter((reading) => reading.status === 'ok'),
    error: readings.find((reading) => reading.status === 'error'),
    ambiguousValues: listAmbiguousValues(query, context.decimalSeparator),
  };
}
