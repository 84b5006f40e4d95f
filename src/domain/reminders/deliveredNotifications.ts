import { toDayKey } from '../days';
import type { DaySummary } from '../daySummary';
import { filterLogsByType, getLogInstant } from '../logs';
import type { IntakeLog, Supplement } from '../model';
import { listSupplementIds, type ScheduledNotification } from '../scheduledNotification';
import { filterActiveSupplements } from '../supplements';

/** What decides whether a notification that has fired still applies. */
export interface DeliveryContext {
  today: DaySummary;
  supplements: readonly Supplement[];
  /** The logs that were just saved. They answer a notification even when they are back-dated. */
  savedLogs: readonly IntakeLog[];
}

function listAnsweringLogs(
  { fireAt }: ScheduledNotification,
  { today, savedLogs }: DeliveryContext,
): IntakeLog[] {
  return today.logs.filter((log) => getLogInstant(log) >= fireAt || savedLogs.includes(log));
}

/** Lists the supplements that `notification` names and that have not been taken since. */
export function listOutstandingSupplements(
  notification: ScheduledNotification,
  context: DeliveryContext,
): Supplement[] {
  const namedIds = listSupplementIds(notification);
  const doseLogs = filterLogsByType(listAnsweringLogs(notification, context), 'dose');
  return filterActiveSupplements(context.supplements).filter(
    ({ id, dosesPerDay }) =>
      namedIds.includes(id) &&
      (context.today.dosesTaken[id] ?? 0) < dosesPerDay &&
      !doseLogs.some(({ supplementId }) => supplementId === id),
  );
}

/** True when `notification`, which has fired, is from today and no log has answered it. */
export function isOutstanding(
  notification: ScheduledNotification,
  context: DeliveryContext,
): boolean {
  const { target, fireAt } = notification;
  if (target === 'renewal' || toDayKey(fireAt) !== context.today.day) return false;
  if (target === 'dose') return listOutstandingSupplements(notification, context).length > 0;
  const logType = target === 'protein' ? 'protein' : 'water';
  return !listAnsweringLogs(notification, context).some(({ type }) => type === logType);
}
