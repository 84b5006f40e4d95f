import { getDayStart, padToTwoDigits } from './days';
import type { DayKey, Instant, TimeOfDay } from './model';

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return `${padToTwoDigits(Math.floor(minuteOfDay / 60))}:${padToTwoDigits(minuteOfDay % 60)}`;
}

/** Counts the minutes between two minutes of the day. An earlier `endMinute` is on the next day. */
export function countMinutesBetween(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the wall-clock time of `time` in the current time zone. */
export function toTimeOfDay(time: Date | Instant | number): TimeOfDay {
  const date = new Date(time);
  return fromMinuteOfDay(date.getHours() * 60 + date.getMinutes());
}

/**
 * Resolves `time` on `day` in the current time zone. A time that daylight saving skips moves
 * forward by the gap, and a time that it repeats resolves to the first occurrence.
 */
export function combineDayAndTime(day: DayKey, time: TimeOfDay): Date {
  const date = getDayStart(day);
  date.setHours(0, toMinuteOfDay(time));
  return date;
}
