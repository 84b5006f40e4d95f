import { getDayStart, shiftDay, shiftMonth, toDayKey, toMonthKey } from '@/domain/days';
import type { LoadedMonths } from '@/domain/history';
import { filterLogsByType, getLogInstant } from '@/domain/logs';
import type { DayKey, IntakeLog, LogType } from '@/domain/model';
import type { DayRange } from '@/domain/periods';

export interface DayGroup {
  day: DayKey;
  /** Newest first. */
  logs: IntakeLog[];
}

export type ListItem =
  | { kind: 'heading'; key: string; day: DayKey }
  | { kind: 'log'; key: string; log: IntakeLog; isFirst: boolean; isLast: boolean };

export interface LogPage {
  /** Newest first. */
  groups: DayGroup[];
  logCount: number;
}

/**
 * Groups the logs of `type`, or of every type when it is null, by local day. Stops at the first day
 * boundary after `minLogCount` logs, or at the start of `range`. The months of `range` must be
 * loaded. A log after `range`, which a change of time zone can produce, is included.
 */
export function collectLogPage(
  months: LoadedMonths,
  range: DayRange,
  type: LogType | null,
  minLogCount: number,
): LogPage {
  const page: LogPage = { groups: [], logCount: 0 };
  const rangeStart = getDayStart(range.firstDay).toISOString();
  let month = toMonthKey(shiftDay(range.lastDay, 1));
  let groupStart = '';

  for (; month >= toMonthKey(rangeStart); month = shiftMonth(month, -1)) {
    const monthLogs = months[month]?.logs ?? [];
    const logs: IntakeLog[] = type ? filterLogsByType(monthLogs, type) : [...monthLogs];
    for (const log of logs.reverse()) {
      const instant = getLogInstant(log);
      const group = page.groups.at(-1);
      if (group && instant >= groupStart) {
        group.logs.push(log);
      } else {
        if (instant < rangeStart || page.logCount >= minLogCount) return page;
        const day = toDayKey(instant);
        groupStart = getDayStart(day).toISOString();
        page.groups.push({ day, logs: [log] });
      }
      page.logCount += 1;
    }
  }
  return page;
}

/** Flattens a day into its heading and one item for each log. */
export function createListItems({ day, logs }: DayGroup): ListItem[] {
  const logItems = logs.map((log, index): ListItem => ({
    kind: 'log',
    key: log.id,
    log,
    isFirst: index === 0,
    isLast: index === logs.length - 1,
  }));
  return [{ kind: 'heading', key: day, day }, ...logItems];
}
