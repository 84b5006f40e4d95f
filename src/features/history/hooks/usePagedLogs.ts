import { useEffect, useState } from 'react';

import { shiftDay } from '@/domain/days';
import { findOldestLoadedDay } from '@/domain/loadedDays';
import type { LogType } from '@/domain/model';
import { useFocusedState } from '@/shared/hooks/useFocusedState';
import { useUsageRange } from '@/shared/hooks/useUsageRange';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { loadDays } from '@/store/monthLoading';

import { collectLogPage, createListItems, type ListItem } from '../helpers/listItems';

const PAGE_LOG_COUNT = 60;

interface PagedLogs {
  items: ListItem[];
  /** `loading` and `unreadable` mean that the requested page needs a month that is not loaded. */
  status: 'ready' | 'loading' | 'unreadable';
  requestNextPage: () => void;
  resetPages: () => void;
}

/** Lists the newest logs of `type`, and reads older months only while a page is short of logs. */
export function usePagedLogs(type: LogType | null): PagedLogs {
  const { store } = useRuntime();
  const months = useFocusedState((state) => state.months);
  const readFailure = useFocusedState((state) => state.readFailure);
  const { firstDay: firstUseDay, lastDay: today } = useUsageRange();
  const [minLogCount, setMinLogCount] = useState(PAGE_LOG_COUNT);

  const firstDay = findOldestLoadedDay(months, firstUseDay, today);
  const page = collectLogPage(months, { firstDay, lastDay: today }, type, minLogCount);
  const needsOlderMonth = page.logCount < minLogCount && firstDay > firstUseDay;

  // One month is read per task, so a search through years never blocks touches. Retry clears
  // `readFailure`, which starts another attempt.
  useEffect(() => {
    if (!needsOlderMonth) return undefined;
    const day = shiftDay(firstDay, -1);
    const timer = setTimeout(() => loadDays(store, day, day), 0);
    return () => clearTimeout(timer);
  }, [store, needsOlderMonth, firstDay, readFailure]);

  const pendingStatus = readFailure ? 'unreadable' : 'loading';
  return {
    items: page.groups.flatMap(createListItems),
    status: needsOlderMonth ? pendingStatus : 'ready',
    requestNextPage: () => setMinLogCount(page.logCount + PAGE_LOG_COUNT),
    resetPages: () => setMinLogCount(PAGE_LOG_COUNT),
  };
}
