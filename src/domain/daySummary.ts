import { calculateSum, roundToDecimals } from './arithmetic';
import { type DayTargets, getDayLogs, getDayTargets, type History } from './history';
import { PROTEIN_LOG_LIMITS } from './limits';
import { filterLogsByType } from './logs';
import type { DayKey, IntakeLog, VolumeUnit, WaterLog } from './model';
import { sumDisplayedVolumes } from './volume';

/** Everything that a screen, reminder or widget states about one day. Derived, never stored. */
export interface DaySummary extends DayTargets {
  day: DayKey;
  /** Oldest first. */
  logs: IntakeLog[];
  waterLogs: WaterLog[];
  waterMl: number;
  isWaterGoalMet: boolean;
  proteinG: number;
  /** Doses taken by supplement id, including extra doses. */
  dosesTaken: Partial<Record<string, number>>;
  /** Doses taken in all, with each supplement capped at its doses due. */
  takenDoseCount: number;
  dueDoseCount: number;
}

function countDosesBySupplement(logs: readonly IntakeLog[]): DaySummary['dosesTaken'] {
  const counts: DaySummary['dosesTaken'] = {};
  for (const { supplementId } of filterLogsByType(logs, 'dose')) {
    counts[supplementId] = (counts[supplementId] ?? 0) + 1;
  }
  return counts;
}

/** The months of `day` must be loaded. */
export function summarizeDay(history: History, day: DayKey): DaySummary {
  const logs = getDayLogs(history.months, day);
  const { waterGoalMl, proteinGoalG, dosesDue } = getDayTargets(history, day);
  const waterLogs = filterLogsByType(logs, 'water');
  const waterMl = calculateSum(waterLogs.map((log) => log.amountMl));
  const proteinG = calculateSum(filterLogsByType(logs, 'protein').map((log) => log.grams));
  const dosesTaken = countDosesBySupplement(logs);
  const cappedDoseCounts = Object.entries(dosesDue).map(([supplementId, dueCount]) =>
    Math.min(dosesTaken[supplementId] ?? 0, dueCount),
  );

  return {
    day,
    logs,
    waterLogs,
    waterMl,
    waterGoalMl,
    isWaterGoalMet: waterMl >= waterGoalMl,
    proteinG: roundToDecimals(proteinG, PROTEIN_LOG_LIMITS.decimalCount),
    proteinGoalG,
    dosesDue,
    dosesTaken,
    takenDoseCount: calculateSum(cappedDoseCounts),
    dueDoseCount: calculateSum(Object.values(dosesDue)),
  };
}

/** Returns the day's water total as it is displayed in `unit`. */
export function getDisplayedWaterTotal(summary: DaySummary, unit: VolumeUnit): number {
  const amountsMl = summary.waterLogs.map((log) => log.amountMl);
  return sumDisplayedVolumes(amountsMl, unit);
}
