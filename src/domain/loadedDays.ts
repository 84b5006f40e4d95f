import { shiftDay, shiftMonth, toMonthKey } from './days';
import type { LoadedMonths } from './history';
import type { DayKey } from './model';

/**
 * Returns the oldest day from which every day through `lastDay` can be summarized from `months`,
 * or the day after `lastDay` when there is none. It is never before `firstUseDay`.
 */
export function findOldestLoadedDay(
  months: LoadedMonths,
  firstUseDay: DayKey,
  lastDay: DayKey,
): DayKey {
  const nextDay = shiftDay(lastDay, 1);
  const firstUseMonth = toMonthKey(shiftDay(firstUseDay, -1));
  let oldestDayWithLogs = nextDay;
  let oldestDayWithTargets = nextDay;

  for (let month = toMonthKey(nextDay); months[month]; month = shiftMonth(month, -1)) {
    if (month <= firstUseMonth) return firstUseDay;
    // The first day of a month can have logs in the previous UTC month.
    oldestDayWithLogs = `${month}-02`;
    oldestDayWithTargets = months[month]?.dayStates[0]?.date ?? oldestDayWithTargets;
  }

  const oldestDay =
    oldestDayWithLogs > oldestDayWithTargets ? oldestDayWithLogs : oldestDayWithTargets;
  return oldestDay < nextDay ? oldestDay : nextDay;
}
