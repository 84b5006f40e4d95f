import { addMonths } from 'date-fns/addMonths';

import {
  countDaysBetween,
  getDayStart,
  getWeekStart,
  listDays,
  shiftDay,
  shiftMonth,
  toDayKey,
  toMonthKey,
  type Weekday,
} from './days';
import type { DayKey } from './model';

export const DAYS_PER_WEEK = 7;

export type PeriodUnit = 'week' | 'month';

/** Includes both ends. It is empty when `lastDay` is before `firstDay`. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

/** Returns the week or the month that contains `day`. */
export function getPeriod(unit: PeriodUnit, day: DayKey, firstWeekday: Weekday): DayRange {
  if (unit === 'week') {
    const firstDay = getWeekStart(day, firstWeekday);
    return { firstDay, lastDay: shiftDay(firstDay, DAYS_PER_WEEK - 1) };
  }
  const month = toMonthKey(day);
  return { firstDay: `${month}-01`, lastDay: shiftDay(`${shiftMonth(month, 1)}-01`, -1) };
}

/** Returns the same weekday, or day of the month, `periodCount` periods after `day`. */
export function shiftByPeriods(unit: PeriodUnit, day: DayKey, periodCount: number): DayKey {
  return unit === 'week'
    ? shiftDay(day, periodCount * DAYS_PER_WEEK)
    : toDayKey(addMonths(getDayStart(day), periodCount));
}

export function clampDay(day: DayKey, { firstDay, lastDay }: DayRange): DayKey {
  if (day < firstDay) return firstDay;
  return day > lastDay ? lastDay : day;
}

export function intersectRanges(left: DayRange, right: DayRange): DayRange {
  return {
    firstDay: left.firstDay > right.firstDay ? left.firstDay : right.firstDay,
    lastDay: left.lastDay < right.lastDay ? left.lastDay : right.lastDay,
  };
}

/** Returns the whole weeks that cover `range`, as rows of seven days. */
export function listWeekRows(range: DayRange, firstWeekday: Weekday): DayKey[][] {
  const firstDay = getWeekStart(range.firstDay, firstWeekday);
  const rowCount = Math.floor(countDaysBetween(firstDay, range.lastDay) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const weekStart = shiftByPeriods('week', firstDay, rowIndex);
    return listDays(weekStart, shiftDay(weekStart, DAYS_PER_WEEK - 1));
  });
}
