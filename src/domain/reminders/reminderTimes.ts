import { getDayStart, shiftDay } from '../days';
import type { DayKey, ReminderSetting, TimeOfDay } from '../model';
import type { WakingHours } from '../pace';
import {
  combineDayAndTime,
  countMinutesBetween,
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toMinuteOfDay,
} from '../timeOfDay';

/** Lists the minutes of the day from `start` through `end` at steps of `intervalMin`. */
export function listIntervalMinutes(
  start: TimeOfDay,
  end: TimeOfDay,
  intervalMin: number,
): number[] {
  const startMinute = toMinuteOfDay(start);
  const windowMinutes = countMinutesBetween(startMinute, toMinuteOfDay(end));
  const minutes = [];
  for (let offset = 0; offset <= windowMinutes; offset += intervalMin) {
    minutes.push((startMinute + offset) % MINUTES_PER_DAY);
  }
  return minutes;
}

/** Lists the minutes of the day at which a fixed or interval setting fires. */
export function listSettingMinutes(setting: ReminderSetting, hours: WakingHours): number[] {
  if (setting.mode === 'fixed') return setting.fixedTimes.map(toMinuteOfDay);
  if (setting.mode !== 'interval' || setting.intervalMin === null) return [];
  return listIntervalMinutes(hours.wakeTime, hours.sleepTime, setting.intervalMin);
}

export function resolveFireTime(day: DayKey, minuteOfDay: number): number {
  return combineDayAndTime(day, fromMinuteOfDay(minuteOfDay)).getTime();
}

/** Converts a minute of one day to epoch milliseconds. */
export type FireTimeResolver = (minuteOfDay: number) => number;

export function createFireTimeResolver(day: DayKey): FireTimeResolver {
  const startMs = getDayStart(day).getTime();
  const lengthMs = getDayStart(shiftDay(day, 1)).getTime() - startMs;
  // A plan can resolve thousands of times, so only a day with an offset change uses `Date`.
  return lengthMs === MINUTES_PER_DAY * MS_PER_MINUTE
    ? (minuteOfDay) => startMs + minuteOfDay * MS_PER_MINUTE
    : (minuteOfDay) => resolveFireTime(day, minuteOfDay);
}
