import { LANGUAGES, type Language } from '../../../../src/domain/languages/Language';
import { normalizeSearchText } from '../../../../src/domain/text/normalizeSearchText';

const { raw } = String;

function createMonthPattern(languages: readonly Language[]): string {
  const names = languages.flatMap((language) =>
    (['long', 'short'] as const).flatMap((month) => {
      const { format } = new Intl.DateTimeFormat(language, { month });
      return Array.from({ length: 12 }, (_, index) => format(new Date(2000, index, 15)));
    }),
  );
  const latinNames = names.flatMap((name) => /^[a-z]{3,}/.exec(normalizeSearchText(name)) ?? []);
  return `(?<![a-z])(?:${[...new Set(latinNames)].join('|')})(?![a-z])`;
}

// A match neither starts nor ends inside an amount.
const START = raw`(?<!\d[.,]?)`;
const END = raw`(?![.,]?\d)`;

const DAY = raw`${START}[0-3]?\d(?:st|nd|rd|th|er)?`;
const MONTH = createMonthPattern(LANGUAGES);
const ENGLISH_MONTH = createMonthPattern(['en']);
const YEAR = raw`(?:19|20)\d\d${END}`;
const HOUR = raw`${START}[0-2]?\d`;
const DOTTED_TIME = raw`${HOUR}\.[0-5]\d${END}`;

const DATE_PATTERNS = [
  raw`${START}\d{1,4}([-/.])\d{1,2}\1\d+(?::\d\d)*(?:(?:,\s?| )[0-2]\d\.[0-5]\d${END})?`, // 31/03/2026, 14.05
  raw`${START}\d{1,4}\. \d{1,2}\. \d{1,4}${END}`, // 2026. 03. 31.
  raw`(?:${DAY}[-/. ]*(?:de ?)?)?${MONTH}[-/., ]*(?:de ?)?${YEAR}`, // 31 de marzo de 2026
  raw`${MONTH}[. ]*${DAY}[, ]+${YEAR}`, // March 31, 2026
  raw`${DAY}[-/ ]?${ENGLISH_MONTH}(?:[-/' ]{0,2}\d\d${END})?`, // 31-Mar-26
  raw`${ENGLISH_MONTH}\.? ?${DAY}${END}`, // Mar 31
  raw`${START}[0-3]?\d/(?:\d\d${END}|${YEAR})`, // 03/26
  raw`\d+ ?[年月日](?!元)`,
];

const TIME_PATTERNS = [
  raw`\d+(?::[0-5]\d){2}`,
  raw`(?<!\d\.?)[0-2]?\d ?: ?[0-5]\d${END}`,
  raw`${HOUR}(?:\.[0-5]\d)? ?[ap]\.?m(?![a-z])`,
  raw`${HOUR} ?h ?[0-5]\d${END}`,
  raw`${HOUR}[时時点]\d\d?分`,
  raw`${DOTTED_TIME} ?(?:uhr|uur|wib)\b`,
  raw`(?<![a-z])(?:time|klo?|pukul|uhrzeit|ore)[.: ]*${DOTTED_TIME}`,
];

const PHONE_LABEL = raw`\b(?:t[eé]l(?:[eé]?f[oa]+no?e?|[eé]phone|[fp])?|tlf|tfno|ph(?:one)?|puh|fax|mob(?:ile?)?|cell|whatsapp|hotline)|电话|電話`;

const PHONE_PATTERNS = [
  raw`(?:${PHONE_LABEL})(?: ?no)?[-.:#\s]*(?!\d+\.\d\d${END})[+(]*\d(?:[-()/. ]{0,3}\d){6,}`,
  raw`(?<!\d ?)\+\d(?:[-() ]{0,2}\d){7,}${END}`, // +41 44 668 18 00
  raw`\(\d{2,5}\)(?:[- ]?\d){6,}${END}`, // (415) 555-0132
  raw`(?<!\d[.,' ]?)0\d(?:[-/. ]{0,3}\d){6,}${END}`, // 020 7946 0321
  raw`${START}\d+(?:-\d+){2,}${END}`, // 1-800-555-0132
  raw`${START}\d{3,5}-\d{4,}${END}`, // 555-0132
  raw`${START}\d{3}([. ])\d{3}\1\d{4}${END}`, // 415.555.0132
  raw`${START}\d{5} \d{5}${END}`, // 98765 43210
];

const PATTERNS = [...DATE_PATTERNS, ...TIME_PATTERNS, ...PHONE_PATTERNS].map(
  (pattern) => new RegExp(pattern, 'gi'),
);

/** Replaces each character of every date, time and phone number in `text` with "_". */
export function maskNonQuantities(text: string): string {
  const characters = text.split('');
  for (const match of PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
    characters.fill('_', match.index, match.index + match[0].length);
  }
  return characters.join('');
}
