import { calculateSum, roundToDecimals, toPercent } from './arithmetic';
import type { DaySummary } from './daySummary';
import type { DayKey, LogType } from './model';

const PART_WEIGHTS: Record<LogType, number> = { water: 0.5, protein: 0.25, dose: 0.25 };

/** Completions that are equal to this precision tie, whatever their floating-point error. */
const COMPLETION_DECIMAL_COUNT = 9;

export interface ScorePart {
  type: LogType;
  /** From 0 to 1. */
  ratio: number;
}

export interface SupplementAdherence {
  supplementId: string;
  /** Capped at the doses due on each day. */
  takenCount: number;
  dueCount: number;
}

/** Returns the parts that apply to `days`. Protein counts only on the days that had a goal. */
export function calculateScoreParts(days: readonly DaySummary[]): ScorePart[] {
  const waterRatios = days.map((day) => Math.min(day.waterMl / day.waterGoalMl, 1));
  const proteinRatios = days
    .filter((day) => day.proteinGoalG > 0)
    .map((day) => Math.min(day.proteinG / day.proteinGoalG, 1));
  const takenDoseCount = calculateSum(days.map((day) => day.takenDoseCount));
  const dueDoseCount = calculateSum(days.map((day) => day.dueDoseCount));

  const fractions = [
    { type: 'water', numerator: calculateSum(waterRatios), denominator: waterRatios.length },
    { type: 'protein', numerator: calculateSum(proteinRatios), denominator: proteinRatios.length },
    { type: 'dose', numerator: takenDoseCount, denominator: dueDoseCount },
  ] as const;
  return fractions
    .filter(({ denominator }) => denominator > 0)
    .map(({ type, numerator, denominator }) => ({ type, ratio: numerator / denominator }));
}

/** Returns the weighted mean of the parts, with the weights renormalised over those that apply. */
function calculateScoreRatio(days: readonly DaySummary[]): number {
  const parts = calculateScoreParts(days);
  const weightedSum = calculateSum(parts.map(({ type, ratio }) => PART_WEIGHTS[type] * ratio));
  return weightedSum / calculateSum(parts.map(({ type }) => PART_WEIGHTS[type]));
}

/** Returns an integer from 0 to 100. `days` must not be empty. */
export function calculateWeeklyScore(days: readonly DaySummary[]): number {
  return toPercent(calculateScoreRatio(days));
}

/** Returns the score formula applied to one day, from 0 to 1. */
export function calculateCompletion(day: DaySummary): number {
  return roundToDecimals(calculateScoreRatio([day]), COMPLETION_DECIMAL_COUNT);
}

/** Returns the logged day with the highest completion. `days` ascends, and the later wins a tie. */
export function findBestDay(days: readonly DaySummary[]): DayKey | null {
  const loggedDays = days.filter((day) => day.logs.length > 0);
  const completions = loggedDays.map(calculateCompletion);
  return loggedDays[completions.lastIndexOf(Math.max(...completions))]?.day ?? null;
}

/** Returns one entry for each supplement that was due on any of `days`. */
export function calculateAdherence(days: readonly DaySummary[]): SupplementAdherence[] {
  const supplementIds = new Set(days.flatMap((day) => Object.keys(day.dosesDue)));
  return [...supplementIds].map((id) => ({
    supplementId: id,
    takenCount: calculateSum(
      days.map((day) => Math.min(day.dosesTaken[id] ?? 0, day.dosesDue[id] ?? 0)),
    ),
    dueCount: calculateSum(days.map((day) => day.dosesDue[id] ?? 0)),
  }));
}
