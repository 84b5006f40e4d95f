import { calculateSum, roundToDecimals } from '@/domain/arithmetic';
import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import type { DayKey, VolumeUnit } from '@/domain/model';
import { convertFromMl } from '@/domain/volume';

/** One day's total and its own goal, both in the displayed unit. */
interface DayValue {
  day: DayKey;
  value: number;
  goal: number;
  isGoalMet: boolean;
}

export interface ChartBar extends DayValue {
  /** Heights as shares of the plot's height, from 0 to 1. */
  valueRatio: number;
  goalRatio: number;
}

export interface ChartModel {
  type: 'water' | 'protein';
  unit: string;
  /** One for each day that had a goal. */
  bars: ChartBar[];
  average: number;
  /** Null when the goal changed during the week. */
  commonGoal: number | null;
}

function createSeries(
  values: DayValue[],
  averageDecimalCount: number,
): Omit<ChartModel, 'type' | 'unit'> {
  const maxValue = Math.max(...values.flatMap(({ value, goal }) => [value, goal]));
  const [firstGoal = null, ...otherGoals] = values.map(({ goal }) => goal);
  const average = calculateSum(values.map(({ value }) => value)) / values.length;
  return {
    bars: values.map((dayValue) => ({
      ...dayValue,
      valueRatio: dayValue.value / maxValue,
      goalRatio: dayValue.goal / maxValue,
    })),
    average: roundToDecimals(average, averageDecimalCount),
    commonGoal: otherGoals.every((goal) => goal === firstGoal) ? firstGoal : null,
  };
}

/** `days` must not be empty. */
export function createWaterChart(days: readonly DaySummary[], unit: VolumeUnit): ChartModel {
  const values = days.map((summary) => ({
    day: summary.day,
    value: getDisplayedWaterTotal(summary, unit),
    goal: convertFromMl(summary.waterGoalMl, unit),
    isGoalMet: summary.isWaterGoalMet,
  }));
  return { type: 'water', unit, ...createSeries(values, unit === 'oz' ? 1 : 0) };
}

/** Returns null when none of `days` had a protein goal. */
export function createProteinChart(days: readonly DaySummary[]): ChartModel | null {
  const values = days
    .filter(({ proteinGoalG }) => proteinGoalG > 0)
    .map(({ day, proteinG, proteinGoalG }) => ({
      day,
      value: proteinG,
      goal: proteinGoalG,
      isGoalMet: proteinG >= proteinGoalG,
    }));
  return values.length > 0 ? { type: 'protein', unit: 'g', ...createSeries(values, 0) } : null;
}
