import { MINUTES_PER_HOUR } from '../dates/timeUnits';
import type { Vocabulary } from './createVocabulary';

const NOON_HOUR = 12;
const LAST_HOUR = 23;

/** A digit before or after the time makes it part of a number, and a sign makes it an offset. */
const START_BOUNDARY = String.raw`(?<![\d+:.,-])`;
const END_BOUNDARY = String.raw`(?![:.,]?\d)`;

export interface ClockTime {
  minuteOfDay: number;
  /** False for "15 h", which may be a duration. */
  isUnmistakable: boolean;
  /** The query without the time. */
  remainder: string;
}

/** Removes one word from the text directly after or before the time. Returns null without one. */
function removeAdjacentWord(
  [before, after]: [string, string],
  { atStart, atEnd }: Vocabulary['clock'],
): [string, string] | null {
  if (atStart.test(after)) {
    return [before, after.replace(atStart, '').trim()];
  }
  return atEnd.test(before) ? [before.replace(atEnd, '').trim(), after] : null;
}

/** Finds a time such as "3pm", "15:30", "15h30" or "午後3時" anywhere in `query`. */
export function extractClockTime(query: string, vocabulary: Vocabulary): ClockTime | null {
  const separatorPattern = `[:.：]| ?${vocabulary.clock.anywhere.source} ?`;
  const match = new RegExp(
    String.raw`${START_BOUNDARY}(\d{1,2})(?:(${separatorPattern})([0-5]\d))?${END_BOUNDARY}`,
    'i',
  ).exec(query);
  if (match === null) {
    return null;
  }
  const [timeText, hourText, separator = '.', minuteText = '0'] = match;
  const surroundings: [string, string] = [
    query.slice(0, match.index).trim(),
    query.slice(match.index + timeText.length).trim(),
  ];
  const withoutClockWord = removeAdjacentWord(surroundings, vocabulary.clock);
  const withoutAm = removeAdjacentWord(withoutClockWord ?? surroundings, vocabulary.beforeNoon);
  const withoutPm = removeAdjacentWord(withoutClockWord ?? surroundings, vocabulary.afterNoon);
  const withoutDayPeriod = withoutPm ?? withoutAm;

  const hour = Number(hourText);
  const isMarkedAsTime =
    separator !== '.' || withoutClockWord !== null || withoutDayPeriod !== null;
  if (!isMarkedAsTime || hour > (withoutAm === null ? LAST_HOUR : NOON_HOUR)) {
    return null;
  }
  const periodStartHour = withoutPm === null ? 0 : NOON_HOUR;
  const hourOfDay = withoutDayPeriod === null ? hour : periodStartHour + (hour % NOON_HOUR);
  return {
    minuteOfDay: hourOfDay * MINUTES_PER_HOUR + Number(minuteText),
    isUnmistakable: withoutDayPeriod !== null || separator === ':',
    remainder: (withoutDayPeriod ?? withoutClockWord ?? surroundings).join(' ').trim(),
  };
}
