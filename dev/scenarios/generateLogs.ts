import type { DayKey, IntakeLog, Profile, ProteinPreset, Supplement } from '@/domain/model';
import { combineDayAndTime, fromMinuteOfDay, toMinuteOfDay } from '@/domain/timeOfDay';

export interface DayPattern {
  waterLogCount: number;
  /** The day's water total as a share of the goal. */
  waterRatio: number;
  proteinLogCount: number;
  /** The supplement at this index is not taken. */
  skippedSupplementIndex?: number;
}

export interface SampleUser {
  profile: Profile;
  presets: ProteinPreset[];
  supplements: Supplement[];
}

/** Returns a stable id as long as a UUID, so that file sizes are realistic. */
function createLogId(day: DayKey, suffix: string): string {
  return `${day}-${suffix}`.padEnd(36, '_');
}

/** Spreads `count` instants evenly over the waking hours, offset by `offsetMin`. */
function listInstants(profile: Profile, day: DayKey, count: number, offsetMin: number): string[] {
  const firstMinute = toMinuteOfDay(profile.wakeTime) + offsetMin;
  const stepMin = (toMinuteOfDay(profile.sleepTime) - firstMinute) / count;
  return Array.from({ length: count }, (_, index) => {
    const time = fromMinuteOfDay(Math.round(firstMinute + index * stepMin));
    return combineDayAndTime(day, time).toISOString();
  });
}

function generateWaterLogs({ profile }: SampleUser, day: DayKey, pattern: DayPattern): IntakeLog[] {
  const averageMl = (profile.waterGoalMl * pattern.waterRatio) / pattern.waterLogCount;
  return listInstants(profile, day, pattern.waterLogCount, 20).map((loggedAt, index) => ({
    type: 'water',
    id: createLogId(day, `water-${index}`),
    // Even logs are larger by what odd logs are smaller.
    amountMl: Math.ceil(averageMl / 50) * 50 + (index % 2 === 0 ? 100 : -100),
    loggedAt,
    source: index % 3 === 2 ? 'widget' : 'app',
  }));
}

function generateProteinLogs(user: SampleUser, day: DayKey, pattern: DayPattern): IntakeLog[] {
  return listInstants(user.profile, day, pattern.proteinLogCount, 45).flatMap((loggedAt, index) => {
    const preset = user.presets[(index + 1) % user.presets.length];
    if (!preset) return [];
    const id = createLogId(day, `protein-${index}`);
    return { type: 'protein', id, grams: preset.grams, label: preset.label, loggedAt };
  });
}

function generateDoseLogs(
  { supplements }: SampleUser,
  day: DayKey,
  pattern: DayPattern,
): IntakeLog[] {
  return supplements.flatMap(({ id, doseAmount, doseUnit, fixedTimes }, supplementIndex) =>
    supplementIndex === pattern.skippedSupplementIndex
      ? []
      : fixedTimes.map((time, index) => ({
          type: 'dose',
          id: createLogId(day, `dose-${supplementIndex}-${index}`),
          supplementId: id,
          doseAmount,
          doseUnit,
          takenAt: combineDayAndTime(day, time).toISOString(),
        })),
  );
}

export function generateDayLogs(user: SampleUser, day: DayKey, pattern: DayPattern): IntakeLog[] {
  return [
    ...generateWaterLogs(user, day, pattern),
    ...generateProteinLogs(user, day, pattern),
    ...generateDoseLogs(user, day, pattern),
  ];
}
