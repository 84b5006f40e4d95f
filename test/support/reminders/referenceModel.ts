import type { IntakeLog, Profile, ReminderSetting, Supplement } from '@/domain/model';

// A second statement of the reminder rules that shares no code with the planner. The planner
// resolves wall-clock times to instants; this visits every instant and asks what is due.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MINUTES = 1440;

export interface ReferenceState {
  profile: Profile;
  supplements: Supplement[];
  reminderSettings: Record<'water' | 'protein', ReminderSetting>;
  logs: IntakeLog[];
  /** Logs from the iOS widget, which the app has not read. They only remove or reword. */
  unreadLogs: IntakeLog[];
  mutedDays: Set<number>;
  lastNudgeMs: number;
}

export interface DueReminder {
  fireAtMs: number;
  target: string;
  /** The deficit of a smart reminder, or the sorted supplement ids of a dose reminder. */
  detail?: number | string;
  /** True for a smart reminder that an unread log has removed. */
  isRemoved?: boolean;
}

const toWallMinutes = (ms) => Math.floor(ms / MINUTE_MS) - new Date(ms).getTimezoneOffset();
const parseTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const countMinutesSince = (time, minute) => (minute - parseTime(time) + DAY_MINUTES) % DAY_MINUTES;

export const toDayNumber = (ms) => Math.floor(toWallMinutes(ms) / DAY_MINUTES);

/** The minute of the day at `ms`, then the one that daylight saving moved there, if any. */
function listDueMinutes(ms) {
  const wallMinutes = toWallMinutes(ms);
  const hourLength = wallMinutes - toWallMinutes(ms - HOUR_MS);
  if (hourLength === 0) return [];
  const minutes = hourLength === 120 ? [wallMinutes, wallMinutes - 60] : [wallMinutes];
  return minutes.map((minute) => minute % DAY_MINUTES);
}

function isOnInterval(minute, start, end, intervalMin) {
  const elapsed = countMinutesSince(start, minute);
  return elapsed <= countMinutesSince(start, parseTime(end)) && elapsed % intervalMin === 0;
}

function filterDayLogs(logs, ms) {
  return logs.filter(
    (log) => toDayNumber(Date.parse(log.loggedAt ?? log.takenAt)) === toDayNumber(ms),
  );
}

function sumWater(logs, ms) {
  return filterDayLogs(logs, ms).reduce((sum, log) => sum + (log.amountMl ?? 0), 0);
}

function findSmartReminder(state: ReferenceState, fireAtMs, minute, lastNudgeMs) {
  const { wakeTime, sleepTime, waterGoalMl, unitVolume } = state.profile;
  const wakingMinutes = countMinutesSince(wakeTime, parseTime(sleepTime));
  const sinceWake = countMinutesSince(wakeTime, minute);
  const isCheck = sinceWake % 30 === 0 && sinceWake >= 30 && sinceWake < wakingMinutes - 30;
  if (!isCheck || fireAtMs - lastNudgeMs < HOUR_MS) return null;

  let elapsedMinutes = 0;
  for (let earlierMinute = 0; earlierMinute < minute; earlierMinute += 1) {
    if (countMinutesSince(wakeTime, earlierMinute) < wakingMinutes) elapsedMinutes += 1;
  }
  const knownDeficitMl =
    (waterGoalMl * elapsedMinutes) / wakingMinutes - sumWater(state.logs, fireAtMs);
  if (knownDeficitMl < 250) return null;
  const deficitMl = knownDeficitMl - sumWater(state.unreadLogs, fireAtMs);
  const detail = Math.round(unitVolume === 'oz' ? deficitMl / 29.5735 : deficitMl);
  return { fireAtMs, target: 'smartWater', detail, isRemoved: deficitMl < 250 };
}

function isSettingDue({ profile, reminderSettings }: ReferenceState, target, minute) {
  const { mode, fixedTimes, intervalMin } = reminderSettings[target];
  if (target === 'protein' && profile.proteinGoalG === 0) return false;
  if (mode === 'fixed') return fixedTimes.map(parseTime).includes(minute);
  return (
    mode === 'interval' && isOnInterval(minute, profile.wakeTime, profile.sleepTime, intervalMin)
  );
}

function isDoseDue({ logs }: ReferenceState, supplement, ms, minute) {
  const { id, active, reminderMode, dosesPerDay, fixedTimes } = supplement;
  const position = reminderMode === 'fixed' ? fixedTimes.map(parseTime).indexOf(minute) + 1 : 0;
  const isIntervalDue =
    reminderMode === 'interval' &&
    isOnInterval(minute, supplement.windowStart, supplement.windowEnd, supplement.intervalMin);
  if (!active || (position === 0 && !isIntervalDue)) return false;
  const takenCount = filterDayLogs(logs, ms).filter((log) => log.supplementId === id).length;
  return takenCount < (isIntervalDue ? dosesPerDay : Math.min(position, dosesPerDay));
}

/** Lists what is due after `startMs` and through `endMs`, when nothing changes in between. */
export function listDueReminders(state: ReferenceState, startMs, endMs): DueReminder[] {
  const reminders: DueReminder[] = [];
  let { lastNudgeMs } = state;
  const firstMs = (Math.floor(startMs / MINUTE_MS) + 1) * MINUTE_MS;

  for (let fireAtMs = firstMs; fireAtMs <= endMs; fireAtMs += MINUTE_MS) {
    const minutes = listDueMinutes(fireAtMs);
    if (minutes.length === 0 || state.mutedDays.has(toDayNumber(fireAtMs))) continue;

    const smartReminder =
      state.reminderSettings.water.mode === 'smart' &&
      findSmartReminder(state, fireAtMs, minutes[0], lastNudgeMs);
    if (smartReminder) {
      reminders.push(smartReminder);
      lastNudgeMs = fireAtMs;
    }
    for (const target of ['water', 'protein']) {
      const isDue = minutes.some((minute) => isSettingDue(state, target, minute));
      if (isDue) reminders.push({ fireAtMs, target });
    }
    const dueIds = state.supplements
      .filter((supplement) =>
        minutes.some((minute) => isDoseDue(state, supplement, fireAtMs, minute)),
      )
      .map(({ id }) => id);
    if (dueIds.length > 0)
      reminders.push({ fireAtMs, target: 'dose', detail: dueIds.sort().join() });
  }
  return reminders;
}
