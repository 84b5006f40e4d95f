import { getDayStart, shiftDay, toMonthKey } from './days';
import { getLogInstant, insertLog, sliceLogs } from './logs';
import type { DayKey, DayState, Goals, IntakeLog, MonthKey } from './model';

export interface MonthData {
  /** The logs whose instant is in this UTC month, oldest first. */
  logs: IntakeLog[];
  /** The day states whose date is in this month, oldest first. */
  dayStates: DayState[];
}

/** The months that are in memory. A missing key is a month that has not been loaded. */
export type LoadedMonths = Partial<Record<MonthKey, MonthData>>;

export interface History {
  months: LoadedMonths;
  /** The goals saved at onboarding, which apply to days before the first snapshot. */
  initialGoals: Goals;
}

/** The goals and the doses due that apply to one day. */
export type DayTargets = Goals & Pick<DayState, 'dosesDue'>;

export const EMPTY_MONTH: MonthData = { logs: [], dayStates: [] };

/** Returns the logs of a local day, oldest first. The day can span two UTC months. */
export function getDayLogs(months: LoadedMonths, day: DayKey): IntakeLog[] {
  const start = getDayStart(day).toISOString();
  const end = getDayStart(shiftDay(day, 1)).toISOString();
  const monthKeys = [...new Set([toMonthKey(start), toMonthKey(end)])];
  return monthKeys.flatMap((key) => sliceLogs(months[key]?.logs ?? [], start, end));
}

export function findLog(months: LoadedMonths, id: string): IntakeLog | undefined {
  return Object.values(months)
    .flatMap((month) => month?.logs ?? [])
    .find((log) => log.id === id);
}

export function findDayState(months: LoadedMonths, day: DayKey): DayState | undefined {
  return months[toMonthKey(day)]?.dayStates.find((dayState) => dayState.date === day);
}

/** Returns the snapshot of `day`, or else the latest earlier one among `months`. */
function findLatestSnapshot(months: LoadedMonths, day: DayKey): DayState | undefined {
  const earlierMonthKeys = Object.keys(months).filter((key) => key <= toMonthKey(day));
  for (const key of earlierMonthKeys.sort().reverse()) {
    const snapshot = months[key]?.dayStates.findLast((dayState) => dayState.date <= day);
    if (snapshot) return snapshot;
  }
  return undefined;
}

export function getDayTargets({ months, initialGoals }: History, day: DayKey): DayTargets {
  return findLatestSnapshot(months, day) ?? { ...initialGoals, dosesDue: {} };
}

function updateMonth(
  months: LoadedMonths,
  key: MonthKey,
  createPatch: (month: MonthData) => Partial<MonthData>,
): LoadedMonths {
  const month = months[key];
  if (!month) throw new Error(`month ${key} must be loaded before it is written`);
  return { ...months, [key]: { ...month, ...createPatch(month) } };
}

export function addLogToMonths(months: LoadedMonths, log: IntakeLog): LoadedMonths {
  return updateMonth(months, toMonthKey(getLogInstant(log)), ({ logs }) => ({
    logs: insertLog(
      logs.filter(({ id }) => id !== log.id),
      log,
    ),
  }));
}

export function removeLogFromMonths(months: LoadedMonths, log: IntakeLog): LoadedMonths {
  return updateMonth(months, toMonthKey(getLogInstant(log)), ({ logs }) => ({
    logs: logs.filter(({ id }) => id !== log.id),
  }));
}

export function putDayState(months: LoadedMonths, dayState: DayState): LoadedMonths {
  return updateMonth(months, toMonthKey(dayState.date), ({ dayStates }) => ({
    dayStates: [
      ...dayStates.filter(({ date }) => date < dayState.date),
      dayState,
      ...dayStates.filter(({ date }) => date > dayState.date),
    ],
  }));
}
