import { shiftDay, shiftMonth, toMonthKey } from '@/domain/days';
import type { LoadedMonths } from '@/domain/history';
import { getLogInstant } from '@/domain/logs';
import type { DayKey, Instant, MonthKey } from '@/domain/model';

import type { AppStore } from './appStore';
import { selectFirstUseDay } from './selectors';
import { StorageReadError } from './storage/readDataFile';

/** Runs `action`. Returns false, and sets `readFailure`, when it could not read a file. */
export function catchReadFailure(store: AppStore, action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    if (!(error instanceof StorageReadError)) throw error;
    store.setState({ readFailure: error.reason });
    return false;
  }
}

function includeMonth(store: AppStore, months: LoadedMonths, month: MonthKey): LoadedMonths {
  return months[month] ? months : { ...months, [month]: store.repository.readMonth(month) };
}

/**
 * Returns `months` plus every month needed to summarize `firstDay` through `lastDay`, or `months`
 * itself when it has them all. Throws `StorageReadError`.
 */
export function includeDays(
  store: AppStore,
  months: LoadedMonths,
  firstDay: DayKey,
  lastDay: DayKey,
): LoadedMonths {
  // Logs are filed by UTC month, which differs from the local month by less than a day.
  const firstMonth = toMonthKey(shiftDay(firstDay, -1));
  const firstUseMonth = toMonthKey(shiftDay(selectFirstUseDay(store.getState()), -1));
  let result = months;
  let hasSnapshot = false;
  let month = toMonthKey(shiftDay(lastDay, 1));
  // Reading continues before firstMonth until the snapshot that applies to firstDay is found.
  while (month >= firstMonth || (!hasSnapshot && month >= firstUseMonth)) {
    result = includeMonth(store, result, month);
    hasSnapshot ||= result[month]?.dayStates.some(({ date }) => date <= firstDay) ?? false;
    month = shiftMonth(month, -1);
  }
  return result;
}

/** Loads the months of `firstDay` through `lastDay`. Returns false when one is unreadable. */
export function loadDays(store: AppStore, firstDay: DayKey, lastDay: DayKey): boolean {
  return catchReadFailure(store, () => {
    const months = includeDays(store, store.getState().months, firstDay, lastDay);
    if (months !== store.getState().months) store.setState({ months });
  });
}

/** Returns the earlier of `onboardedAt` and the oldest log. Throws `StorageReadError`. */
export function findFirstUseInstant(
  store: AppStore,
  months: LoadedMonths,
  onboardedAt: Instant,
): Instant {
  const monthKeys = new Set([...store.repository.listMonths(), ...Object.keys(months)]);
  for (const month of [...monthKeys].sort()) {
    const [oldestLog] = (months[month] ?? store.repository.readMonth(month)).logs;
    if (oldestLog) {
      const instant = getLogInstant(oldestLog);
      return instant < onboardedAt ? instant : onboardedAt;
    }
  }
  return onboardedAt;
}
