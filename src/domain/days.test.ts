import { getWeekStart, listDays, shiftDay, shiftMonth, toDayKey } from './days';
import { combineDayAndTime } from './timeOfDay';
import { setTimeZone } from '../../test/support/timeZone';

test.each([
  ['America/Los_Angeles', '2027-01-11'],
  ['Europe/Berlin', '2027-01-12'],
])('groups Monday 20:00 Pacific time in %s under %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);
  expect(toDayKey('2027-01-12T04:00:00.000Z')).toBe(expectedDay);
});

test.each([
  ['2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('resolves %s %s in Berlin to %s', (day, time, expectedInstant) => {
  expect(combineDayAndTime(day, time).toISOString()).toBe(expectedInstant);
});

test('shifts by calendar days across a 25-hour day', () => {
  expect(shiftDay('2027-10-31', 1)).toBe('2027-11-01');
});

test('lists each day once in a zone that skips midnight', () => {
  setTimeZone('America/Santiago');
  expect(listDays('2027-09-04', '2027-09-06')).toEqual(['2027-09-04', '2027-09-05', '2027-09-06']);
});

test('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
])('starts the week of Sunday 2027-01-10 with firstWeekday %d on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});
