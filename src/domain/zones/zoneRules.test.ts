import { IANAZone } from 'luxon';

import { getOffsetMs, normalizeZone } from './zoneRules';

afterEach(() => jest.restoreAllMocks());

test('uses the former ID of a zone on a device that lacks the current one', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockImplementation((zoneId) => zoneId !== 'Europe/Kyiv');

  expect(getOffsetMs(Date.parse('2027-01-12T00:00Z'), 'Europe/Kyiv')).toBe(2 * 3_600_000);
});

test.each([
  ['a former ID', 'Asia/Calcutta', 'Asia/Kolkata'],
  ['a link', 'US/Pacific', 'America/Los_Angeles'],
  ['a fixed offset', 'UTC+5:30', 'UTC+5:30'],
  ['an unknown zone', 'Mars/Olympus', 'UTC'],
])('normalises %s', (_name, zoneId, expected) => {
  expect(normalizeZone(zoneId)).toBe(expected);
});
