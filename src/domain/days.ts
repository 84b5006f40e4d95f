import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DayKey, Instant, MonthKey } from './model';

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the calendar day of `time` in the current time zone. */
export function toDayKey(time: Date | Instant | number): DayKey {
  const date = new Date(time);
  const month = padToTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padToTwoDigits(date.getDate())}`;
}

/** Returns the first instant of `day` in the current time zone. */
export function getDayStart(day: DayKey): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(getDayStart(day), dayCount));
}

export function countDaysBetween(firstDay: DayKey, lastDay: DayKey): number {
  return differenceInCalendarDays(getDayStart(lastDay), getDayStart(firstDay));
}

/** Lists the days from `firstDay` through `lastDay`; empty when `lastDay` is earlier. */
export function listDays(firstDay: DayKey, lastDay: DayKey): DayKey[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => shiftDay(firstDay, index));
}

export function isSameYear(left: DayKey, right: DayKey): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function getWeekStart(day: DayKey, firstWeekday: Weekday): DayKey {
  return toDayKey(startOfWeek(getDayStart(day), { weekStartsOn: firstWeekday }));
}

/** Returns the calendar month of a day, or the UTC month of an instant. */
export function toMonthKey(dayOrInstant: DayKey | Instant): MonthKey {
  return dayOrInstant.slice(0, 7);
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(toDayKey(addMonths(getDayStart(`${month}-01`), monthCount)));
}
