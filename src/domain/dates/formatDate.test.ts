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

test('formats a time in a fixed-offset zone', () => {
  expect(formatDate(0, 'time24', { language: 'en', regionCode: 'US' }, 'UTC+5:30')).toBe('05:30');
});

describe('with the Intl of Hermes', () => {
  const { DateTimeFormat } = Intl;

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['Persian', 'fa'],
    ['Bengali', 'bn'],
  ])('writes ASCII digits in %s although iOS ignores the numbering system', (_name, language) => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (tag, options) => new DateTimeFormat(tag.replace('-nu-latn', ''), options),
      );

    const text = formatIsoDate('2027-01-08', 'long', { language, regionCode: null });

    expect(text.match(/\d+/g)).toEqual(['8', '2027']);
  });

  test('writes midnight as 00 although Android counts hours from 1 to 24', () => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (tag, options) => new DateTimeFormat(tag, { ...options, hourCycle: 'h24' }),
      );

    expect(formatDate(0, 'time24', { language: 'de', regionCode: 'DE' }, 'UTC')).toBe('00:00');
  });
});
