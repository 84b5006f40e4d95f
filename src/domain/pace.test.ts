import { calculateExpectedMl, isWithinWakingHours } from './pace';

const DAY_HOURS = { wakeTime: '07:00', sleepTime: '23:00' };
const NIGHT_HOURS = { wakeTime: '10:00', sleepTime: '02:00' };

test.each([
  ['06:00', 0],
  ['11:00', 500],
  ['23:30', 2000],
])('expects at %s %d ml of 2000', (time, expectedMl) => {
  expect(calculateExpectedMl(DAY_HOURS, 2000, time)).toBe(expectedMl);
});

test('counts the waking minutes after midnight when sleep is after midnight', () => {
  expect(calculateExpectedMl(NIGHT_HOURS, 2000, '10:30')).toBe(312.5);
});

test.each([
  ['01:59', true],
  ['02:00', false],
  ['10:00', true],
])('reports %s within 10:00 to 02:00 as %s', (time, expected) => {
  expect(isWithinWakingHours(NIGHT_HOURS, time)).toBe(expected);
});
