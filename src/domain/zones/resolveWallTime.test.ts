import fc from 'fast-check';
import { DateTime } from 'luxon';

import { anyZonedInstant } from '../../../test/zoneArbitraries';
import { getWallTime, resolveWallTime } from './resolveWallTime';

test.each([
  ['an hour', 'America/New_York', '2027-03-14', '02:30', '2027-03-14', '03:30'],
  ['30 minutes', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-03', '02:45'],
  ['midnight', 'America/Sao_Paulo', '2018-11-04', '00:00', '2018-11-04', '01:00'],
  ['a whole day', 'Pacific/Apia', '2011-12-30', '12:00', '2011-12-31', '12:00'],
])('suggests a later time when the zone skips %s', (_name, zone, date, time, ...expected) => {
  expect(resolveWallTime({ date, time }, zone)).toEqual({
    status: 'gap',
    timestamp: null,
    suggestion: { date: expected[0], time: expected[1] },
  });
});

test.each([
  ['before a gap', 'America/New_York', '2027-03-14', '01:59', '2027-03-14T06:59Z'],
  ['after a gap', 'America/New_York', '2027-03-14', '03:00', '2027-03-14T07:00Z'],
  ['after an overlap', 'America/Los_Angeles', '2027-11-07', '02:00', '2027-11-07T10:00Z'],
  ['that only another zone skips', 'Asia/Kathmandu', '2027-03-14', '02:30', '2027-03-13T20:45Z'],
  ['at a fixed offset', 'UTC+5:30', '2027-01-08', '12:00', '2027-01-08T06:30Z'],
])('resolves a time %s', (_name, zone, date, time, expected) => {
  expect(resolveWallTime({ date, time }, zone)).toEqual({
    status: 'unique',
    timestamp: Date.parse(expected),
  });
});

test('gives no instant for a repeated time until an occurrence is selected', () => {
  const resolution = resolveWallTime({ date: '2027-11-07', time: '01:00' }, 'America/Los_Angeles');

  expect(resolution).toMatchObject({ status: 'overlap', timestamp: null });
});

test.each([
  ['first', 'America/Los_Angeles', '2027-11-07', '01:00', '2027-11-07T08:00Z'],
  ['second', 'America/Los_Angeles', '2027-11-07', '01:00', '2027-11-07T09:00Z'],
  ['first', 'Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45Z'],
  ['second', 'Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T15:15Z'],
])('resolves the %s occurrence in %s', (occurrence, zone, date, time, expected) => {
  expect(resolveWallTime({ date, time, occurrence }, zone).timestamp).toBe(Date.parse(expected));
});

test('resolves the wall time of any instant back to that instant', () => {
  fc.assert(
    fc.property(anyZonedInstant, ({ zone, timestamp }) => {
      expect(resolveWallTime(getWallTime(timestamp, zone), zone).timestamp).toBe(timestamp);
    }),
  );
});

test('gives the same wall time as Luxon without the offset cache', () => {
  fc.assert(
    fc.property(anyZonedInstant, ({ zone, timestamp }) => {
      const expected = DateTime.fromMillis(timestamp, { zone });

      expect(getWallTime(timestamp, zone)).toMatchObject({
        date: expected.toISODate(),
        time: expected.toFormat('HH:mm'),
      });
    }),
  );
});
