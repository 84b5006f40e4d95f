import { toDayKey } from '@/domain/days';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { updateProfile } from '@/store/profileActions';
import { updateReminderSetting } from '@/store/reminderActions';
import { addSupplement } from '@/store/supplementActions';

import { createTestRuntime } from '../createTestRuntime';

/** The day on which the fixtures start, a Thursday. */
export const TODAY = '2027-01-14';
export const TOMORROW = '2027-01-15';

export function addFixedSupplement(store, name, fixedTimes, fields = {}) {
  return addSupplement(store, {
    name,
    doseAmount: 1000,
    doseUnit: 'IU',
    dosesPerDay: fixedTimes.length,
    windowStart: '07:00',
    windowEnd: '23:00',
    reminderMode: 'fixed',
    fixedTimes,
    intervalMin: null,
    ...fields,
  });
}

export function addIntervalSupplement(store, name, [windowStart, windowEnd], intervalMin) {
  const fields = { reminderMode: 'interval', dosesPerDay: 1, windowStart, windowEnd, intervalMin };
  return addFixedSupplement(store, name, [], fields);
}

/** Returns the local date and time of a notification, as in `2027-01-14 08:00`. */
export function formatFireTime({ fireAt }) {
  return `${toDayKey(fireAt)} ${toTimeOfDay(fireAt)}`;
}

/** Accepts `HH:mm` on `TODAY`, or a full local date and time. */
function expandTime(time) {
  return time.includes('T') ? time : `${TODAY}T${time}`;
}

/**
 * Creates a runtime with wake 07:00, sleep 23:00 and a goal of 2000 ml, unless `profile` differs.
 * It replans only when a test asks it to.
 */
export function createReminderFixture({ now = '06:00', profile = {}, water = {} } = {}) {
  const { runtime, services, store } = createTestRuntime({ now: expandTime(now) });
  const { notifier, clock } = services;
  updateProfile(store, { waterGoalMl: 2000, ...profile });
  updateReminderSetting(store, 'water', water);

  async function listPending(day?: string) {
    await runtime.reminders.replan();
    const notifications = notifier.listPendingNotifications();
    return notifications.filter(({ fireAt }) => !day || toDayKey(fireAt) === day);
  }

  return {
    runtime,
    services,
    store,
    notifier,
    /** Replans, then lists the pending notifications of `day`, or all of them. */
    listPending,
    /** Replans, then lists the `HH:mm` of each pending notification of `day`. */
    async listPendingTimes(day = TODAY) {
      return (await listPending(day)).map(({ fireAt }) => toTimeOfDay(fireAt));
    },
    /** Replans, then moves the clock. */
    async advanceTo(time) {
      await runtime.reminders.replan();
      clock.setNow(new Date(expandTime(time)));
    },
  };
}
