import { getDayPeriod, listHourTimestamps } from './dayPeriods';

test.each([
  ['06:59', 'night'],
  ['07:00', 'waking'],
  ['09:00', 'working'],
  ['16:59', 'working'],
  ['17:00', 'waking'],
  ['22:00', 'night'],
])('%s is a %s hour', (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-12T${time}+05:30`), 'Asia/Kolkata')).toBe(expected);
});

test.each([
  ['a skipped hour', '2027-03-14', 2, '03:00-04:00'],
  ['an hour after a gap', '2027-03-14', 23, '23:00-04:00'],
  ['a repeated hour', '2027-11-07', 1, '01:00-04:00'],
  ['an hour after an overlap', '2027-11-07', 2, '02:00-05:00'],
])('lists the instant of %s', (_name, date, hour, expected) => {
  expect(listHourTimestamps(date, 'America/New_York')[hour]).toBe(
    Date.parse(`${date}T${expected}`),
  );
});
