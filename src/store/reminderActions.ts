import { shallow } from 'zustand/vanilla/shallow';

import { findDayState, findLog } from '@/domain/history';
import { assertWithinLimits, INTERVAL_MIN_LIMITS } from '@/domain/limits';
import type { IntakeLog, ReminderSetting } from '@/domain/model';
import { listOutstandingSupplements } from '@/domain/reminders/deliveredNotifications';
import { findLastSmartNudgeAt } from '@/domain/reminders/smartReminders';
import type { ScheduledNotification } from '@/domain/scheduledNotification';
import { validateFixedTimes } from '@/domain/validation';

import type { AppStore } from './appStore';
import { updateTodayState } from './dayStateActions';
import { refreshTime } from './deviceActions';
import { addLogs, createDoseLog, createWaterLog } from './logActions';
import { selectTodaySummary } from './selectors';
import { saveStore } from './storageActions';

export function setMutedToday(store: AppStore, muted: boolean): void {
  refreshTime(store);
  updateTodayState(store, { muted });
}

function assertValidSetting({ mode, fixedTimes, intervalMin }: ReminderSetting): void {
  if (mode === 'interval') assertWithinLimits('intervalMin', intervalMin ?? 0, INTERVAL_MIN_LIMITS);
  const error = mode === 'fixed' && validateFixedTimes(fixedTimes, 1);
  if (error) throw new RangeError(`fixedTimes is invalid (${error}), received [${fixedTimes}]`);
}

export function updateReminderSetting(
  store: AppStore,
  target: ReminderSetting['target'],
  changes: Partial<Omit<ReminderSetting, 'target'>>,
): void {
  const { reminderSettings } = store.getState();
  const setting = { ...reminderSettings[target], ...changes };
  assertValidSetting(setting);
  store.setState({ reminderSettings: { ...reminderSettings, [target]: setting } });
}

/** Copies the time of the latest smart reminder to today's state, so its row can be pruned. */
export function recordLastSmartNudge(store: AppStore): void {
  const state = store.getState();
  const lastSmartNudgeAt = findLastSmartNudgeAt(state, state.nowMs);
  if (lastSmartNudgeAt !== findDayState(state.months, state.today)?.lastSmartNudgeAt) {
    updateTodayState(store, { lastSmartNudgeAt });
  }
}

/** Writes the rows at once, because autosave does not run in the background. */
export function saveScheduledNotifications(store: AppStore, rows: ScheduledNotification[]): void {
  const scheduledNotifications = [...rows].sort(
    (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
  );
  if (shallow(scheduledNotifications, store.getState().scheduledNotifications)) return;
  store.setState({ scheduledNotifications });
  saveStore(store);
}

function createActionLogs(store: AppStore, notification: ScheduledNotification): IntakeLog[] {
  const { id, amountMl } = notification;
  if (amountMl !== null) return [{ ...createWaterLog(store, amountMl), id }];

  const state = store.getState();
  const context = {
    today: selectTodaySummary(state),
    supplements: state.supplements,
    savedLogs: [],
  };
  return listOutstandingSupplements(notification, context).map((supplement) => ({
    ...createDoseLog(store, supplement),
    id: `${id}-${supplement.id}`,
  }));
}

/**
 * Logs what the action button of `notification` offers. Log ids derive from the notification's id,
 * so a response that the system delivers twice logs once.
 */
export function logNotificationAction(store: AppStore, notification: ScheduledNotification): void {
  refreshTime(store);
  const logs = createActionLogs(store, notification).filter(
    ({ id }) => !findLog(store.getState().months, id),
  );
  if (logs.length > 0) addLogs(store, logs);
}
