import type { Profile, TimeOfDay } from './model';
import { MINUTES_PER_DAY, toMinuteOfDay } from './timeOfDay';

/** The deficit from which the user counts as behind pace. */
export const PACE_DEFICIT_THRESHOLD_ML = 250;

export type WakingHours = Pick<Profile, 'wakeTime' | 'sleepTime'>;

export function isWithinWakingHours(
  { wakeTime, sleepTime }: WakingHours,
  time: TimeOfDay,
): boolean {
  return wakeTime < sleepTime
    ? time >= wakeTime && time < sleepTime
    : time >= wakeTime || time < sleepTime;
}

/** Counts the waking minutes from midnight to `minuteOfDay`. Sleep may be after midnight. */
function countWakingMinutes(hours: WakingHours, minuteOfDay: number): number {
  const wakeMinute = toMinuteOfDay(hours.wakeTime);
  const minutesBeforeSleep = Math.min(minuteOfDay, toMinuteOfDay(hours.sleepTime));
  return hours.wakeTime < hours.sleepTime
    ? Math.max(minutesBeforeSleep - wakeMinute, 0)
    : minutesBeforeSleep + Math.max(minuteOfDay - wakeMinute, 0);
}

/** Returns the unrounded amount that an even pace towards `goalMl` reaches at `time`. */
export function calculateExpectedMl(hours: WakingHours, goalMl: number, time: TimeOfDay): number {
  const elapsedMinutes = countWakingMinutes(hours, toMinuteOfDay(time));
  return (goalMl * elapsedMinutes) / countWakingMinutes(hours, MINUTES_PER_DAY);
}

export function areWakingHoursValid({ wakeTime, sleepTime }: WakingHours): boolean {
  return wakeTime !== sleepTime;
}
