import type { ReminderState, SmartReminder } from './reminder';
import { type FireTimeResolver, listIntervalMinutes } from './reminderTimes';
import { shiftDay, toDayKey } from '../days';
import { findDayState } from '../history';
import type { Instant, Profile } from '../model';
import { calculateExpectedMl, PACE_DEFICIT_THRESHOLD_ML, type WakingHours } from '../pace';
import {
  countMinutesBetween,
  fromMinuteOfDay,
  MS_PER_MINUTE,
  toMinuteOfDay,
  toTimeOfDay,
} from '../timeOfDay';

export const CHECK_INTERVAL_MIN = 30;
const QUIET_MINUTES_BEFORE_SLEEP = 30;
const MIN_SPACING_MS = 60 * MS_PER_MINUTE;

interface SmartDay {
  resolveFireTime: FireTimeResolver;
  loggedMl: number;
  /** Checks at or before this time are not planned. */
  nowMs: number;
  /** The time of the previous smart reminder, or -Infinity. */
  lastNudgeMs: number;
}

/** Lists the minutes of a calendar day at which the pace is checked, in ascending order. */
function listCheckMinutes({ wakeTime, sleepTime }: WakingHours): number[] {
  const sleepMinute = toMinuteOfDay(sleepTime);
  return listIntervalMinutes(wakeTime, sleepTime, CHECK_INTERVAL_MIN)
    .slice(1)
    .filter((minute) => countMinutesBetween(minute, sleepMinute) > QUIET_MINUTES_BEFORE_SLEEP)
    .sort((first, second) => first - second);
}

/** Plans the smart reminders of one day, assuming that nothing more is logged. */
export function planSmartReminders(profile: Profile, smartDay: SmartDay): SmartReminder[] {
  const { resolveFireTime, loggedMl, nowMs } = smartDay;
  let { lastNudgeMs } = smartDay;
  const reminders: SmartReminder[] = [];

  for (const minute of listCheckMinutes(profile)) {
    const time = fromMinuteOfDay(minute);
    const deficitMl = calculateExpectedMl(profile, profile.waterGoalMl, time) - loggedMl;
    if (deficitMl < PACE_DEFICIT_THRESHOLD_ML) continue;

    const fireAtMs = resolveFireTime(minute);
    const isSkippedByDaylightSaving = toTimeOfDay(fireAtMs) !== time;
    const isTooSoon = fireAtMs <= nowMs || fireAtMs - lastNudgeMs < MIN_SPACING_MS;
    if (isSkippedByDaylightSaving || isTooSoon) continue;

    reminders.push({ target: 'smartWater', fireAtMs, deficitMl });
    lastNudgeMs = fireAtMs;
  }
  return reminders;
}

/**
 * Returns the time of the latest smart reminder that has fired. No code runs at delivery, so a
 * stored row counts as fired once its time has passed.
 */
export function findLastSmartNudgeAt(state: ReminderState, nowMs: number): Instant | null {
  const now = new Date(nowMs).toISOString();
  // It can have been recorded before midnight, or on a later date in another time zone.
  const recordedInstants = [-1, 0, 1].flatMap(
    (offset) =>
      findDayState(state.months, shiftDay(toDayKey(nowMs), offset))?.lastSmartNudgeAt ?? [],
  );
  const scheduledInstants = state.scheduledNotifications
    .filter(({ target }) => target === 'smartWater')
    .map(({ fireAt }) => fireAt);
  const pastInstants = [...recordedInstants, ...scheduledInstants].filter((time) => time <= now);
  return pastInstants.sort().at(-1) ?? null;
}
