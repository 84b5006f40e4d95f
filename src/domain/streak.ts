import { countDaysBetween, shiftDay } from './days';
import type { DayKey, StreakCheckpoint } from './model';

/** Returns the part of `checkpoint` that still holds after a change to `changedDay`. */
export function truncateCheckpoint(
  checkpoint: StreakCheckpoint | null,
  changedDay: DayKey,
): StreakCheckpoint | null {
  if (!checkpoint || changedDay > checkpoint.lastDay) return checkpoint;
  const dayCount = checkpoint.dayCount - countDaysBetween(changedDay, checkpoint.lastDay) - 1;
  if (dayCount >= 0) return { ...checkpoint, lastDay: shiftDay(changedDay, -1), dayCount };
  // At -1, changedDay is the missed day that bounds the streak. Earlier days cannot affect it.
  return dayCount === -1 ? null : checkpoint;
}

/**
 * Counts the consecutive days through `lastDay` on which the water goal was met. Days that
 * `checkpoint` covers are not passed to `isGoalMet`, so their files are not read.
 */
export function countStreakDays(
  lastDay: DayKey,
  checkpoint: StreakCheckpoint | null,
  isGoalMet: (day: DayKey) => boolean,
): number {
  let dayCount = 0;
  for (let day = lastDay; ; day = shiftDay(day, -1)) {
    if (day === checkpoint?.lastDay) return dayCount + checkpoint.dayCount;
    if (!isGoalMet(day)) return dayCount;
    dayCount += 1;
  }
}
