import { logWater, undoLastChange } from '@/store/logActions';

import { createReminderFixture, TODAY, TOMORROW } from '../../../test/support/reminders/fixtures';

const LATE_HOURS = { wakeTime: '10:00', sleepTime: '02:00' };

describe('with nothing logged', () => {
  test('reminders fire hourly from 09:00 to 22:00', async () => {
    const { listPendingTimes } = createReminderFixture();
    expect((await listPendingTimes()).join(' ')).toBe(
      '09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00 18:00 19:00 20:00 21:00 22:00',
    );
  });

  test.each([
    ['08:50', '250 ml'],
    ['10:50', '500 ml'],
    ['12:50', '750 ml'],
    ['21:50', '1,875 ml'],
  ])('the reminder after %s states a deficit of %s', async (now, deficit) => {
    const { listPending } = createReminderFixture({ now });
    expect((await listPending())[0]).toMatchObject({
      title: 'Time for water',
      body: `You're ${deficit} behind pace`,
    });
  });

  test('the deficit is rounded to whole oz', async () => {
    const { listPending } = createReminderFixture({ profile: { unitVolume: 'oz' } });
    expect((await listPending())[0].body).toBe("You're 8 oz behind pace");
  });

  test('the first check is 30 min after wake', async () => {
    const { listPendingTimes } = createReminderFixture({ profile: { waterGoalMl: 10_000 } });
    expect((await listPendingTimes())[0]).toBe('07:30');
  });

  test('the check exactly 30 min before sleep is excluded', async () => {
    const { listPendingTimes } = createReminderFixture({ now: '22:10' });
    expect(await listPendingTimes()).toEqual([]);
  });

  test('waking hours too short for a check give no reminder', async () => {
    const { listPending } = createReminderFixture({ profile: { sleepTime: '08:00' } });
    expect(await listPending()).toEqual([]);
  });
});

describe('after a log', () => {
  test('800 ml at 13:05 moves the next reminder to 15:30, at 263 ml', async () => {
    const { store, advanceTo, listPending } = createReminderFixture();
    await advanceTo('13:05');
    logWater(store, 800);
    expect((await listPending())[0]).toMatchObject({
      fireAt: '2027-01-14T14:30:00.000Z',
      body: "You're 263 ml behind pace",
    });
  });

  test('none fires once the goal is met', async () => {
    const { store, listPending } = createReminderFixture({ now: '13:05' });
    logWater(store, 2000);
    expect(await listPending(TODAY)).toEqual([]);
  });

  test('tomorrow starts from 0 ml', async () => {
    const { store, listPendingTimes } = createReminderFixture({ now: '13:05' });
    logWater(store, 2000);
    expect((await listPendingTimes(TOMORROW))[0]).toBe('09:00');
  });

  test('50 ml at 11:10 keeps 60 min after the reminder at 11:00', async () => {
    const { store, advanceTo, listPendingTimes } = createReminderFixture();
    await advanceTo('11:10');
    logWater(store, 50);
    expect((await listPendingTimes())[0]).toBe('12:00');
  });

  test('the spacing holds after the log has dismissed the last reminder', async () => {
    const { store, advanceTo, listPendingTimes } = createReminderFixture();
    await advanceTo('11:10');
    logWater(store, 50);
    await advanceTo('11:11');
    undoLastChange(store);
    expect((await listPendingTimes())[0]).toBe('12:00');
  });
});

describe('with sleep after midnight', () => {
  test('the first reminder of the calendar day is at 10:30, at 313 ml', async () => {
    const { listPending } = createReminderFixture({ now: '00:00', profile: LATE_HOURS });
    expect((await listPending())[0]).toMatchObject({
      fireAt: '2027-01-14T09:30:00.000Z',
      body: "You're 313 ml behind pace",
    });
  });

  test('the spacing holds across midnight', async () => {
    const profile = { wakeTime: '21:15', sleepTime: '02:00', waterGoalMl: 10_000 };
    const { store, advanceTo, listPendingTimes } = createReminderFixture({ now: '23:30', profile });
    await advanceTo('23:50');
    logWater(store, 100);
    await advanceTo(`${TOMORROW}T00:01`);
    expect((await listPendingTimes(TOMORROW))[0]).toBe('00:45');
  });

  test('a check that daylight saving skips does not move past sleep', async () => {
    const profile = { wakeTime: '22:00', sleepTime: '03:00', waterGoalMl: 5000 };
    const { listPendingTimes } = createReminderFixture({ now: '2027-03-28T00:40', profile });
    expect(await listPendingTimes('2027-03-28')).toEqual(['01:00', '22:30', '23:30']);
  });
});
