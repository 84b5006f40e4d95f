import type { Instant, IntakeLog, LogType } from './model';

export function getLogInstant(log: IntakeLog): Instant {
  return log.type === 'dose' ? log.takenAt : log.loggedAt;
}

export function filterLogsByType<Type extends LogType>(
  logs: readonly IntakeLog[],
  type: Type,
): Extract<IntakeLog, { type: Type }>[] {
  return logs.filter((log): log is Extract<IntakeLog, { type: Type }> => log.type === type);
}

/** Binary search for the index of the first log at or after `instant`. */
function findLowerBound(sortedLogs: readonly IntakeLog[], instant: Instant): number {
  let low = 0;
  let high = sortedLogs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const log = sortedLogs[middle];
    if (log && getLogInstant(log) < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the logs from `start` up to but excluding `end`. */
export function sliceLogs(
  sortedLogs: readonly IntakeLog[],
  start: Instant,
  end: Instant,
): IntakeLog[] {
  return sortedLogs.slice(findLowerBound(sortedLogs, start), findLowerBound(sortedLogs, end));
}

/** Inserts `log` after every log with the same or an earlier instant. */
export function insertLog(sortedLogs: readonly IntakeLog[], log: IntakeLog): IntakeLog[] {
  const instant = getLogInstant(log);
  const index = sortedLogs.findLastIndex((other) => getLogInstant(other) <= instant) + 1;
  return [...sortedLogs.slice(0, index), log, ...sortedLogs.slice(index)];
}
