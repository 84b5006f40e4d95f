import { type DaySummary, summarizeDay } from '@/domain/daySummary';

import { useStoreState } from './useStoreState';

export function useTodaySummary(): DaySummary {
  const months = useStoreState((state) => state.months);
  const initialGoals = useStoreState((state) => state.initialGoals);
  const today = useStoreState((state) => state.today);
  return summarizeDay({ months, initialGoals }, today);
}
