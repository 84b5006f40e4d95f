import { logWater } from '@/store/logActions';
import { updateProfile } from '@/store/profileActions';
import { setMutedToday, updateReminderSetting } from '@/store/reminderActions';

import {
  addFixedSupplement,
  addIntervalSupplement,
  createReminderFixture,
  formatFireTime,
  TODAY,
  TOMORROW,
} from '../../../test/support/reminders/fixtures';

const OFF = { mode: 'off' };

describe('fixed and interval reminders', () => {
  test('water defaults to smart and protein to off', async () => {
    const { listPending } = createReminderFixture();
    const targets = new Set((await listPending(TODAY)).map(({ target }) => target));
    expect([...targets]).toEqual(['smartWater']);
  });

  test('fixed water reminders fire even after the goal is met', async () => {
    const water = { mode: 'fixed', fixedTimes: ['09:15', '18:00'] };
    const { store, listPendingTimes } = createReminderFixture({ water });
    logWater(store, 2000);
    expect(await listPendingTimes()).toEqual(['09:15', '18:00']);
  });

  test('interval water reminders fire from wake through sleep', async () => {
    const water = { mode: 'interval', intervalMin: 480 };
    const { listPendingTimes } = createReminderFixture({ water });
    expect(await listPendingTimes()).toEqual(['07:00', '15:00', '23:00']);
  });

  test('interval water reminders continue past midnight until sleep', async () => {
    const { listPendingTimes } = createReminderFixture({
      water: { mode: 'interval', intervalMin: 300 },
      profile: { wakeTime: '10:00', sleepTime: '02:00' },
    });
    expect(await listPendingTimes(TOMORROW)).toEqual(['01:00', '10:00', '15:00', '20:00']);
  });

  test('a fixed protein reminder fires at its time', async () => {
    const { store, listPending } = createReminderFixture({ water: OFF });
    updateReminderSetting(store, 'protein', { mode: 'fixed', fixedTimes: ['12:30'] });
    expect(await listPending(TODAY)).toMatchObject([
      { title: 'Time for protein', fireAt: '2027-01-14T11:30:00.000Z' },
    ]);
  });

  test('switching the protein goal off stops its reminders', async () => {
    const { store, listPending } = createReminderFixture({ water: OFF });
    updateReminderSetting(store, 'protein', { mode: 'fixed', fixedTimes: ['12:30'] });
    updateProfile(store, { proteinGoalG: 0 });
    expect(await listPending()).toEqual([]);
  });
});

describe('daylight saving in Berlin', () => {
  async function listFireInstants(time, day) {
    const water = { mode: 'fixed', fixedTimes: time.split(' ') };
    const { listPending } = createReminderFixture({ now: `${day}T00:00`, water });
    return (await listPending(day)).map(({ fireAt }) => fireAt.slice(11, 16));
  }

  test.each([
    ['08:00', '2027-03-27', '07:00'],
    ['08:00', '2027-03-28', '06:00'],
    ['02:30', '2027-03-28', '01:30'],
    ['02:30 03:30', '2027-03-28', '01:30'],
    ['02:30', '2027-10-31', '00:30'],
  ])('%s on %s fires once, at %s UTC', async (time, day, expectedTime) => {
    expect(await listFireInstants(time, day)).toEqual([expectedTime]);
  });
});

describe('mute', () => {
  test('a mute at 07:30 leaves tomorrow’s 08:00 as the next reminder', async () => {
    const { store, listPending } = createReminderFixture({ now: '07:30' });
    addFixedSupplement(store, 'Vitamin D', ['08:00']);
    setMutedToday(store, true);
    expect(formatFireTime((await listPending())[0])).toBe('2027-01-15 08:00');
  });

  test('muted at 10:00 and unmuted at 14:10, reminders resume at 14:30', async () => {
    const { store, advanceTo, listPendingTimes } = createReminderFixture();
    await advanceTo('10:00');
    setMutedToday(store, true);
    await advanceTo('14:10');
    setMutedToday(store, false);
    expect((await listPendingTimes())[0]).toBe('14:30');
  });
});

describe('the cap of 64', () => {
  test('smart reminders last about four days and end with the renewal reminder', async () => {
    const { listPending } = createReminderFixture();
    const pending = await listPending();
    expect(pending).toHaveLength(64);
    expect(pending.at(-1)).toMatchObject({
      fireAt: '2027-01-18T15:00:00.000Z',
      body: 'Open Brimful to keep your reminders coming',
    });
  });

  test('one daily dose lasts nine weeks', async () => {
    const { store, listPending } = createReminderFixture({ water: OFF });
    addFixedSupplement(store, 'Vitamin D', ['08:00']);
    const renewal = (await listPending()).at(-1);
    expect([renewal.target, formatFireTime(renewal)]).toEqual(['renewal', '2027-03-18 08:00']);
  });

  test('when 24 h overflow, doses are kept and the farthest water is dropped', async () => {
    const water = { mode: 'interval', intervalMin: 15 };
    const { store, listPending } = createReminderFixture({ water });
    addFixedSupplement(store, 'Magnesium', ['23:30']);
    const lastEntries = (await listPending()).slice(-3);
    expect(lastEntries.map((entry) => `${formatFireTime(entry)} ${entry.target}`)).toEqual([
      '2027-01-14 22:15 water',
      '2027-01-14 22:30 renewal',
      '2027-01-14 23:30 dose',
    ]);
  });

  test('50 supplements with different times stay within the cap', async () => {
    const { store, listPending } = createReminderFixture();
    for (let index = 0; index < 50; index += 1) {
      addIntervalSupplement(store, `Supplement ${index}`, ['07:00', '23:00'], 15 + index);
    }
    expect(await listPending()).toHaveLength(64);
  });
});
