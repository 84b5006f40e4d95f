import { DEFAULT_PROFILE } from './profile';
import { findNextDose, getDefaultReminderWindow } from './supplements';

const createSupplement = (id, fields) => ({
  id,
  active: true,
  dosesPerDay: 1,
  reminderMode: 'off',
  fixedTimes: [],
  windowStart: '07:00',
  ...fields,
});
const MAGNESIUM = createSupplement('magnesium', { windowStart: '21:30' });
const OMEGA = createSupplement('omega', {
  dosesPerDay: 2,
  reminderMode: 'fixed',
  fixedTimes: ['08:00', '18:00'],
});

test('selects the unfinished supplement with the earliest due time', () => {
  expect(findNextDose([MAGNESIUM, OMEGA], { omega: 1 })).toEqual({
    supplement: OMEGA,
    dueTime: '18:00',
  });
});

test('breaks a tie by list order', () => {
  expect(findNextDose([createSupplement('zinc'), createSupplement('iron')], {}).supplement.id).toBe(
    'zinc',
  );
});

test('returns no next dose when every dose is taken', () => {
  expect(findNextDose([MAGNESIUM, OMEGA], { magnesium: 1, omega: 2 })).toBeNull();
});

test('ignores a deleted supplement', () => {
  expect(findNextDose([{ ...OMEGA, active: false }], {})).toBeNull();
});

test('ends the default window at 23:59 when sleep is after midnight', () => {
  expect(getDefaultReminderWindow({ ...DEFAULT_PROFILE, sleepTime: '02:00' })).toEqual({
    windowStart: '07:00',
    windowEnd: '23:59',
  });
});
