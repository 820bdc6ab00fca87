import { getCalendars } from 'expo-localization';

import { phoneLocalization } from './phoneLocalization';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IN' }],
  getCalendars: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function readTimeZone(deviceZone) {
  getCalendars.mockReturnValue([{ timeZone: deviceZone }]);
  return phoneLocalization.getDeviceLocale().timeZone;
}

test('keeps a zone that Intl accepts', () => {
  expect(readTimeZone('Europe/Paris')).toBe('Europe/Paris');
});

test('uses the older ID of a zone whose current ID Intl rejects', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((languageTag, options) => {
    if (options.timeZone === 'Asia/Kolkata') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(languageTag, options);
  });

  expect(readTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

test('uses the current offset of a zone that has no IANA ID', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-480);

  expect(readTimeZone('GMT+08:00')).toBe('UTC+8');
});
