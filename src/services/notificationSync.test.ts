import { logWater } from '@/store/logActions';

import {
  addFixedSupplement,
  createReminderFixture,
  TODAY,
} from '../../test/support/reminders/fixtures';

afterEach(() => jest.restoreAllMocks());

describe('when the system fails', () => {
  test('the nearest entries are kept', async () => {
    const { notifier, listPendingTimes } = createReminderFixture();
    notifier.capacity = 3;
    expect(await listPendingTimes()).toEqual(['09:00', '10:00', '11:00']);
  });

  test('a nearer entry takes the slot of the farthest one', async () => {
    const { store, notifier, listPendingTimes } = createReminderFixture();
    notifier.capacity = 3;
    await listPendingTimes();
    addFixedSupplement(store, 'Iron', ['08:00']);
    expect(await listPendingTimes()).toEqual(['08:00', '09:00', '10:00']);
  });

  test('the rest are scheduled on the next open', async () => {
    const { runtime, notifier, listPending } = createReminderFixture();
    notifier.capacity = 3;
    await listPending();
    notifier.capacity = 64;
    await runtime.resume();
    expect(notifier.listPendingNotifications()).toHaveLength(64);
  });

  test('an entry that cannot be reworded is cancelled', async () => {
    const { store, notifier, listPending } = createReminderFixture({ now: '21:10' });
    await listPending();
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('schedule failed'));
    logWater(store, 250);
    expect(await listPending(TODAY)).toEqual([]);
  });

  test('a failed cancellation is repeated by the next replan', async () => {
    const { store, notifier, listPending } = createReminderFixture();
    await listPending();
    jest.spyOn(notifier, 'cancel').mockRejectedValueOnce(new Error('cancel failed'));
    logWater(store, 2000);
    await listPending();
    expect(await listPending(TODAY)).toEqual([]);
  });

  test('a rejected permission query is reported and does not block the queue', async () => {
    const { runtime, notifier, listPending } = createReminderFixture();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(notifier, 'getPermission').mockRejectedValueOnce(new Error('query failed'));
    await runtime.reminders.rescheduleAll();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(await listPending()).toHaveLength(64);
  });
});
