import { convertTime } from './convertTime';

const TIMESTAMP = Date.parse('2027-01-12T14:00Z');

test.each([
  ['America/New_York', '2027-01-12', '09:00', -300, 0],
  ['America/St_Johns', '2027-01-12', '10:30', -210, 0],
  ['Asia/Kolkata', '2027-01-12', '19:30', 330, 0],
  ['Asia/Kathmandu', '2027-01-12', '19:45', 345, 0],
  ['Australia/Sydney', '2027-01-13', '01:00', 660, 1],
  ['Pacific/Chatham', '2027-01-13', '03:45', 825, 1],
])('converts 14:00 in London to %s', (zone, date, time, minutesAhead, dayShift) => {
  expect(convertTime(TIMESTAMP, 'Europe/London', zone)).toEqual({
    wallTime: { date, time },
    minutesAhead,
    dayShift,
  });
});

test('reports two days between zones that are 25 hours apart', () => {
  const timestamp = Date.parse('2027-01-12T10:30Z');

  expect(convertTime(timestamp, 'Pacific/Kiritimati', 'Pacific/Pago_Pago').dayShift).toBe(-2);
});
