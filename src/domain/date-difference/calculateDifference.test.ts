import fc from 'fast-check';

import { anyZonedInstant } from '../../../test/zoneArbitraries';
import { calculateDifference } from './calculateDifference';

function calculateInBerlin(start, end) {
  return calculateDifference(Date.parse(start), Date.parse(end), 'Europe/Berlin');
}

test.each([
  ['a 23-hour day', '2019-03-31T00:00+01:00', '2019-04-01T00:00+02:00', 1, 0, 23 * 60],
  ['a 25-hour day', '2019-10-27T00:00+02:00', '2019-10-28T00:00+01:00', 1, 0, 25 * 60],
  ['most of a 25-hour day', '2019-10-27T00:00+02:00', '2019-10-27T23:30+01:00', 0, 1470, 1470],
  ['the repeated hour', '2019-10-27T02:30+02:00', '2019-10-27T02:30+01:00', 0, 60, 60],
  ['days, hours and minutes', '2027-01-03T22:15+01:00', '2027-01-06T01:00+01:00', 2, 165, 3045],
  ['equal instants', '2027-01-03T00:00+01:00', '2027-01-03T00:00+01:00', 0, 0, 0],
])('measures %s', (_name, start, end, dayCount, remainingMinutes, elapsedMinutes) => {
  expect(calculateInBerlin(start, end)).toMatchObject({
    isReversed: false,
    dayCount,
    remainingMinutes,
    elapsedMinutes,
  });
});

test('splits the days into years, months and days', () => {
  const { calendarSpan } = calculateInBerlin('1990-05-20T00:00+02:00', '2027-01-08T00:00+01:00');

  expect(calendarSpan).toEqual({ years: 36, months: 7, days: 19 });
});

const anyDurationMs = fc.integer({ min: 1, max: 5000 }).map((minutes) => minutes * 60_000);

test('gives the same figures for reversed instants, and says so', () => {
  fc.assert(
    fc.property(anyZonedInstant, anyDurationMs, ({ zone, timestamp }, durationMs) => {
      expect(calculateDifference(timestamp, timestamp - durationMs, zone)).toEqual({
        ...calculateDifference(timestamp - durationMs, timestamp, zone),
        isReversed: true,
      });
    }),
  );
});

test('leaves less than the longest day after the whole days', () => {
  fc.assert(
    fc.property(anyZonedInstant, anyDurationMs, ({ zone, timestamp }, durationMs) => {
      const { remainingMinutes } = calculateDifference(timestamp - durationMs, timestamp, zone);

      expect(remainingMinutes).toBeGreaterThanOrEqual(0);
      expect(remainingMinutes).toBeLessThan(25 * 60);
    }),
  );
});
