import { formatDate, formatIsoDate } from './formatDate';

test.each([
  ['English in the US', 'en', 'US', 'January 8, 2027'],
  ['English in Pakistan', 'en', 'PK', '8 January 2027'],
  ['German', 'de', 'DE', '8. Januar 2027'],
  ['Serbian in Latin script', 'sr', 'RS', '8. januar 2027.'],
  ['Arabic with Gregorian months and ASCII digits', 'ar', 'SA', '8 يناير 2027'],
])('formats a date in %s', (_name, language, regionCode, expected) => {
  expect(formatIsoDate('2027-01-08', 'long', { language, regionCode })).toBe(expected);
});

test('formats a time in the given zone', () => {
  const timestamp = Date.parse('2027-01-08T19:05:00Z');

  expect(
    formatDate(timestamp, 'time24', { language: 'en', regionCode: 'US' }, 'Asia/Karachi'),
  ).toBe('00:05');
});
