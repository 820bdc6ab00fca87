import { SHIFT_UNITS, shiftDate } from './shiftDate';

const weekendDays = [6, 7];

test.each([
  ['days across a leap day', '2028-02-28', 'add', 2, 'days', '2028-03-01'],
  ['days across a year', '2027-01-08', 'subtract', 8, 'days', '2026-12-31'],
  ['a month to a shorter month', '2027-01-31', 'add', 1, 'months', '2027-02-28'],
  ['a year from a leap day', '2028-02-29', 'subtract', 1, 'years', '2027-02-28'],
  ['a business day from a Friday', '2027-01-08', 'add', 1, 'businessDays', '2027-01-11'],
  ['five business days from a Saturday', '2027-01-09', 'add', 5, 'businessDays', '2027-01-15'],
  ['zero business days', '2027-01-09', 'subtract', 0, 'businessDays', '2027-01-09'],
])('shifts by %s', (_name, date, operation, count, unit, expected) => {
  expect(shiftDate({ date, operation, count, unit, weekendDays })).toEqual({
    status: 'ok',
    value: expected,
  });
});

test.each(SHIFT_UNITS)('refuses a 15-digit count of %s', (unit) => {
  const shift = { date: '2027-01-08', operation: 'add', count: 1e15 - 1, unit, weekendDays };

  expect(shiftDate(shift)).toEqual({ status: 'error', code: 'outOfRange' });
});

test('refuses a date before the Gregorian calendar', () => {
  const shift = { date: '2027-01-08', operation: 'subtract', count: 445, unit: 'years' };

  expect(shiftDate({ ...shift, weekendDays })).toEqual({ status: 'error', code: 'outOfRange' });
});
