import type { DayRange } from '@/domain/periods';
import { selectFirstUseDay } from '@/store/selectors';

import { useFocusedState } from './useFocusedState';

/** Returns the days from first use through today. */
export function useUsageRange(): DayRange {
  const firstDay = useFocusedState(selectFirstUseDay);
  const lastDay = useFocusedState((state) => state.today);
  return { firstDay, lastDay };
}
