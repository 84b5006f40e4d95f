import { shallow } from 'zustand/vanilla/shallow';

import type { ScheduledNotification } from '@/domain/scheduledNotification';

import type { Notifier } from './notifier';

/** The notifications that the system holds, by id. Each function here keeps it accurate. */
export type NotificationRows = Map<string, ScheduledNotification>;

/** A rejected native call is not an error here: the next replan finds the same difference. */
function toSuccess(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}

async function cancelRow(notifier: Notifier, rows: NotificationRows, id: string): Promise<void> {
  if (await toSuccess(notifier.cancel(id))) rows.delete(id);
}

/** Removes a notification whose time has passed. An inexact Android alarm can still be pending. */
export async function dismissRow(
  notifier: Notifier,
  rows: NotificationRows,
  id: string,
): Promise<void> {
  if (await toSuccess(Promise.all([notifier.cancel(id), notifier.dismiss(id)]))) rows.delete(id);
}

async function scheduleRow(
  notifier: Notifier,
  rows: NotificationRows,
  notification: ScheduledNotification,
): Promise<boolean> {
  const isScheduled = await toSuccess(notifier.schedule(notification));
  if (isScheduled) rows.set(notification.id, notification);
  return isScheduled;
}

/** Schedules a new entry. If the system refuses it, the farthest entry gives up its slot. */
async function addRow(
  notifier: Notifier,
  rows: NotificationRows,
  notification: ScheduledNotification,
  plan: readonly ScheduledNotification[],
): Promise<void> {
  if (await scheduleRow(notifier, rows, notification)) return;
  const farthest = plan.findLast(({ id, fireAt }) => rows.has(id) && fireAt > notification.fireAt);
  if (!farthest) return;
  await cancelRow(notifier, rows, farthest.id);
  await scheduleRow(notifier, rows, notification);
}

/**
 * Makes the pending `rows` equal to `plan`, nearest entry first. An unchanged entry causes no
 * native call unless `isForced`.
 */
export async function applyPlan(
  notifier: Notifier,
  rows: NotificationRows,
  plan: readonly ScheduledNotification[],
  isForced: boolean,
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  for (const id of [...rows.keys()]) {
    if (!plannedIds.has(id)) await cancelRow(notifier, rows, id);
  }

  for (const notification of plan) {
    const row = rows.get(notification.id);
    if (!row) {
      await addRow(notifier, rows, notification, plan);
    } else if (!shallow(row, notification)) {
      // An entry whose text is out of date must not fire.
      const isReplaced = await scheduleRow(notifier, rows, notification);
      if (!isReplaced) await cancelRow(notifier, rows, notification.id);
    } else if (isForced) {
      await scheduleRow(notifier, rows, row);
    }
  }
}
