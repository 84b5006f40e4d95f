import { shiftDay } from '@/domain/days';
import { summarizeDay } from '@/domain/daySummary';
import type { DayKey } from '@/domain/model';
import { countStreakDays, truncateCheckpoint } from '@/domain/streak';

import type { AppStore } from './appStore';
import { catchReadFailure, includeDays } from './monthLoading';

/** Advances the streak checkpoint to yesterday, reading only the days that it does not cover. */
export function refreshStreak(store: AppStore): void {
  const { streakCheckpoint, today, timeZone, initialGoals, profile } = store.getState();
  const lastDay = shiftDay(today, -1);
  const checkpoint =
    streakCheckpoint?.timeZone === timeZone ? truncateCheckpoint(streakCheckpoint, today) : null;
  if (!profile.onboarded || (checkpoint === streakCheckpoint && checkpoint?.lastDay === lastDay)) {
    return;
  }

  // These months stay out of the state, so a long rebuild does not keep them in memory.
  let { months } = store.getState();
  function isGoalMet(day: DayKey): boolean {
    months = includeDays(store, months, day, day);
    return summarizeDay({ months, initialGoals }, day).isWaterGoalMet;
  }

  catchReadFailure(store, () => {
    const dayCount = countStreakDays(lastDay, checkpoint, isGoalMet);
    store.setState({ streakCheckpoint: { lastDay, dayCount, timeZone } });
  });
}
