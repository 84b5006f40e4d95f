import type { DaySummary } from './daySummary';
import type { Profile, Supplement, TimeOfDay } from './model';

export interface NextDose {
  supplement: Supplement;
  dueTime: TimeOfDay;
}

export function filterActiveSupplements(supplements: readonly Supplement[]): Supplement[] {
  return supplements.filter((supplement) => supplement.active);
}

/** Returns wake until sleep, ending at 23:59 when sleep is after midnight. */
export function getDefaultReminderWindow({
  wakeTime,
  sleepTime,
}: Profile): Pick<Supplement, 'windowStart' | 'windowEnd'> {
  return { windowStart: wakeTime, windowEnd: wakeTime < sleepTime ? sleepTime : '23:59' };
}

function getDueTime(supplement: Supplement, takenCount: number): TimeOfDay {
  const fixedTime = supplement.reminderMode === 'fixed' ? supplement.fixedTimes[takenCount] : null;
  return fixedTime ?? supplement.windowStart;
}

/** Returns the unfinished supplement with the earliest due time. List order breaks a tie. */
export function findNextDose(
  supplements: readonly Supplement[],
  dosesTaken: DaySummary['dosesTaken'],
): NextDose | null {
  let nextDose: NextDose | null = null;
  for (const supplement of filterActiveSupplements(supplements)) {
    const takenCount = dosesTaken[supplement.id] ?? 0;
    if (takenCount >= supplement.dosesPerDay) continue;
    const dueTime = getDueTime(supplement, takenCount);
    if (!nextDose || dueTime < nextDose.dueTime) nextDose = { supplement, dueTime };
  }
  return nextDose;
}
