import type { DoseReminder } from './reminder';
import { type FireTimeResolver, listIntervalMinutes } from './reminderTimes';
import type { DaySummary } from '../daySummary';
import type { Supplement } from '../model';
import { filterActiveSupplements } from '../supplements';
import { toMinuteOfDay } from '../timeOfDay';

/** The supplements that are due at each minute of the day. */
type DoseSchedule = Map<number, Supplement[]>;

function listDueMinutes(supplement: Supplement, takenCount: number): number[] {
  const { reminderMode, fixedTimes, windowStart, windowEnd, intervalMin } = supplement;
  if (takenCount >= supplement.dosesPerDay) return [];
  if (reminderMode === 'fixed') return fixedTimes.slice(takenCount).map(toMinuteOfDay);
  if (reminderMode !== 'interval' || intervalMin === null) return [];
  return listIntervalMinutes(windowStart, windowEnd, intervalMin);
}

export function createDoseSchedule(
  supplements: readonly Supplement[],
  dosesTaken: DaySummary['dosesTaken'],
): DoseSchedule {
  const schedule: DoseSchedule = new Map();
  for (const supplement of filterActiveSupplements(supplements)) {
    for (const minute of listDueMinutes(supplement, dosesTaken[supplement.id] ?? 0)) {
      const group = schedule.get(minute);
      if (group) group.push(supplement);
      else schedule.set(minute, [supplement]);
    }
  }
  return schedule;
}

/** Returns one reminder for each instant of a day at which a supplement is due. */
export function planDoseReminders(
  schedule: DoseSchedule,
  resolveFireTime: FireTimeResolver,
): DoseReminder[] {
  const reminders = new Map<number, DoseReminder>();
  for (const [minute, group] of schedule) {
    const fireAtMs = resolveFireTime(minute);
    // A time that daylight saving skips can resolve to the same instant as a later one.
    const otherGroup = reminders.get(fireAtMs)?.supplements;
    const supplements = otherGroup ? [...new Set([...otherGroup, ...group])] : group;
    reminders.set(fireAtMs, { target: 'dose', fireAtMs, supplements });
  }
  return [...reminders.values()];
}
