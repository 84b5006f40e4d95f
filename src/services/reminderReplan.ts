import { isOutstanding } from '@/domain/reminders/deliveredNotifications';
import { planNotifications } from '@/domain/reminders/planNotifications';
import type { ScheduledNotification } from '@/domain/scheduledNotification';
import type { AppStore } from '@/store/appStore';
import { refreshTime } from '@/store/deviceActions';
import { recordLastSmartNudge, saveScheduledNotifications } from '@/store/reminderActions';
import { selectIsMutedToday, selectTodaySummary } from '@/store/selectors';

import { createNotification } from './notificationContent';
import { applyPlan, dismissRow, type NotificationRows } from './notificationSync';
import type { Notifier } from './notifier';

function indexById(notifications: readonly ScheduledNotification[]): NotificationRows {
  return new Map(notifications.map((notification) => [notification.id, notification]));
}

/** Cancels the entries that have no stored row, as after a crash before the rows were saved. */
export async function cancelOrphans(store: AppStore, notifier: Notifier): Promise<void> {
  const rows = indexById(store.getState().scheduledNotifications);
  const orphanIds = (await notifier.listPendingIds()).filter((id) => !rows.has(id));
  await Promise.all(orphanIds.map((id) => notifier.cancel(id)));
}

/** Plans from the current state, applies the difference and stores the resulting rows. */
export async function replanNotifications(
  store: AppStore,
  notifier: Notifier,
  isForced: boolean,
): Promise<void> {
  refreshTime(store);
  recordLastSmartNudge(store);
  const state = store.getState();
  const { nowMs, supplements, scheduledNotifications, notificationPermission } = state;
  const now = new Date(nowMs).toISOString();
  const reminders = notificationPermission === 'granted' ? planNotifications(state, nowMs) : [];
  const plan = reminders.map((reminder) => createNotification(reminder, state));

  const deliveredRows = indexById(scheduledNotifications.filter(({ fireAt }) => fireAt <= now));
  const savedLogs = state.lastChange?.added ?? [];
  const context = { today: selectTodaySummary(state), supplements, savedLogs };
  for (const row of [...deliveredRows.values()]) {
    const isObsolete = selectIsMutedToday(state) || !isOutstanding(row, context);
    if (isObsolete) await dismissRow(notifier, deliveredRows, row.id);
  }

  const pendingRows = indexById(scheduledNotifications.filter(({ fireAt }) => fireAt > now));
  await applyPlan(notifier, pendingRows, plan, isForced);
  saveScheduledNotifications(store, [...deliveredRows.values(), ...pendingRows.values()]);
}
