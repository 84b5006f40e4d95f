import { roundToDecimals } from '@/domain/arithmetic';
import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import type { TimeOfDay, VolumeUnit } from '@/domain/model';
import {
  calculateExpectedMl,
  isWithinWakingHours,
  PACE_DEFICIT_THRESHOLD_ML,
  type WakingHours,
} from '@/domain/pace';
import { convertFromMl } from '@/domain/volume';

const SMALLEST_DISPLAYED_AMOUNT = 0.1;

export type PaceStatus =
  | { type: 'goalMet' | 'asleep' }
  | { type: 'onPace' | 'behind'; expectedMl: number; deficitMl: number };

export function getPaceStatus(
  summary: DaySummary,
  hours: WakingHours,
  time: TimeOfDay,
): PaceStatus {
  if (summary.isWaterGoalMet) return { type: 'goalMet' };
  if (!isWithinWakingHours(hours, time)) return { type: 'asleep' };
  const expectedMl = calculateExpectedMl(hours, summary.waterGoalMl, time);
  const deficitMl = expectedMl - summary.waterMl;
  return {
    type: deficitMl >= PACE_DEFICIT_THRESHOLD_ML ? 'behind' : 'onPace',
    expectedMl,
    deficitMl,
  };
}

/** Returns the displayed amount still to drink, or the amount over the goal once it is met. */
export function getDistanceFromGoal(summary: DaySummary, unit: VolumeUnit): number {
  const total = getDisplayedWaterTotal(summary, unit);
  const excess = roundToDecimals(total - convertFromMl(summary.waterGoalMl, unit), 1);
  return summary.isWaterGoalMet
    ? Math.max(excess, 0)
    : Math.max(-excess, SMALLEST_DISPLAYED_AMOUNT);
}
