import { useLayoutEffect } from 'react';

import { listDays } from '@/domain/days';
import { type DaySummary, summarizeDay } from '@/domain/daySummary';
import { findOldestLoadedDay } from '@/domain/loadedDays';
import { type DayRange, intersectRanges } from '@/domain/periods';
import { loadDays } from '@/store/monthLoading';

import { useFocusedState } from './useFocusedState';
import { useUsageRange } from './useUsageRange';
import { useRuntime } from '../providers/RuntimeProvider';

/**
 * Loads and summarizes the days of `range` from first use through today. Returns null until their
 * months are in memory, which is before the first paint unless a file is unreadable.
 */
export function useDaySummaries(range: DayRange): DaySummary[] | null {
  const { store } = useRuntime();
  const months = useFocusedState((state) => state.months);
  const initialGoals = useFocusedState((state) => state.initialGoals);
  const readFailure = useFocusedState((state) => state.readFailure);
  const usageRange = useUsageRange();
  const { firstDay, lastDay } = intersectRanges(range, usageRange);
  const isLoaded =
    firstDay > lastDay || findOldestLoadedDay(months, usageRange.firstDay, lastDay) <= firstDay;

  // Retry clears `readFailure`, which starts another attempt.
  useLayoutEffect(() => {
    if (!isLoaded) loadDays(store, firstDay, lastDay);
  }, [store, isLoaded, firstDay, lastDay, readFailure]);

  if (!isLoaded) return null;
  return listDays(firstDay, lastDay).map((day) => summarizeDay({ months, initialGoals }, day));
}
