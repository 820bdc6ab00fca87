import fc from 'fast-check';
import { DateTime } from 'luxon';

import { addBusinessDays, countBusinessDays, getRegionWeekendDays } from './businessDays';

const DAY_MS = 86_400_000;

const anyEpochDay = fc.integer({ min: -25_000, max: 47_000 });
const anyDayCount = fc.integer({ min: -60, max: 60 });
const anyWeekend = fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength: 6 });

const toDate = (epochDay) => DateTime.fromMillis(epochDay * DAY_MS, { zone: 'utc' });

test.each([
  ['a Friday and Saturday weekend', [5, 6], false, 5],
  ['a Saturday and Sunday weekend', [6, 7], false, 4],
  ['the end date included', [6, 7], true, 5],
  ['no weekend', [], false, 5],
])('counts 2027-01-03 to 2027-01-08 with %s', (_name, weekendDays, includesEndDate, expected) => {
  const counts = countBusinessDays('2027-01-03', '2027-01-08', { weekendDays, includesEndDate });

  expect(counts.businessDayCount).toBe(expected);
});

test('matches a day-by-day count in either direction', () => {
  const anyRules = fc.record({ weekendDays: anyWeekend, includesEndDate: fc.boolean() });
  fc.assert(
    fc.property(anyEpochDay, anyDayCount, anyRules, (startDay, dayCount, rules) => {
      const endDay = startDay + dayCount;
      let expected = 0;
      for (let day = Math.min(startDay, endDay); day <= Math.max(startDay, endDay); day += 1) {
        const isCounted = day !== endDay || rules.includesEndDate;
        expected += isCounted && !rules.weekendDays.includes(toDate(day).weekday) ? 1 : 0;
      }

      const [startDate, endDate] = [startDay, endDay].map((day) => toDate(day).toISODate());

      expect(countBusinessDays(startDate, endDate, rules).businessDayCount).toBe(expected);
    }),
  );
});

test('adds business days as a day-by-day walk does', () => {
  fc.assert(
    fc.property(anyEpochDay, anyDayCount, anyWeekend, (startDay, count, weekendDays) => {
      let expected = startDay;
      for (let remainingCount = Math.abs(count); remainingCount > 0;) {
        expected += Math.sign(count);
        remainingCount -= weekendDays.includes(toDate(expected).weekday) ? 0 : 1;
      }

      expect(addBusinessDays(startDay, count, weekendDays)).toBe(expected);
    }),
  );
});

test.each([
  ['SA', [5, 6]],
  ['IR', [5]],
  ['IN', [7]],
  ['DE', [6, 7]],
  [null, [6, 7]],
])('gives the weekend of region %s', (regionCode, expected) => {
  expect(getRegionWeekendDays(regionCode)).toEqual(expected);
});
