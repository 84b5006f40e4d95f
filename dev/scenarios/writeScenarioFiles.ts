import { getDayStart, shiftDay, toDayKey, toMonthKey } from '@/domain/days';
import type { MonthData } from '@/domain/history';
import { getLogInstant } from '@/domain/logs';
import type { MonthKey } from '@/domain/model';
import { createAppStore, INITIAL_MAIN_DATA } from '@/store/appStore';
import { refreshTime } from '@/store/deviceActions';
import {
  getMonthFileName,
  MAIN_FILE_NAME,
  type MainData,
  serializeFile,
} from '@/store/storage/format';
import { loadStore, saveStore } from '@/store/storageActions';

import { type DayPattern, generateDayLogs, type SampleUser } from './generateLogs';
import type { FakeServices } from '../fakes/createFakeServices';

export interface Scenario extends SampleUser {
  /** The days of use, including today. */
  dayCount: number;
  /** Returns null for a day without logs. Today is 0, and has no logs later than the clock. */
  getDayPattern: (daysAgo: number) => DayPattern | null;
}

function generateMonths(scenario: Scenario, now: Date): Map<MonthKey, MonthData> {
  const { waterGoalMl, proteinGoalG } = scenario.profile;
  const dosesDue = Object.fromEntries(
    scenario.supplements.map((item) => [item.id, item.dosesPerDay]),
  );
  const months = new Map<MonthKey, MonthData>();
  function getMonth(key: MonthKey): MonthData {
    const month = months.get(key) ?? { logs: [], dayStates: [] };
    months.set(key, month);
    return month;
  }

  for (let daysAgo = scenario.dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = shiftDay(toDayKey(now), -daysAgo);
    const dayState = {
      date,
      muted: false,
      lastSmartNudgeAt: null,
      waterGoalMl,
      proteinGoalG,
      dosesDue,
    };
    getMonth(toMonthKey(date)).dayStates.push(dayState);
    const pattern = scenario.getDayPattern(daysAgo);
    (pattern ? generateDayLogs(scenario, date, pattern) : [])
      .filter((log) => daysAgo > 0 || getLogInstant(log) <= now.toISOString())
      .sort((left, right) => Date.parse(getLogInstant(left)) - Date.parse(getLogInstant(right)))
      .forEach((log) => getMonth(toMonthKey(getLogInstant(log))).logs.push(log));
  }
  return months;
}

/** Writes the files that a phone would hold after the scenario's days of use. */
export function writeScenarioFiles(services: FakeServices, scenario: Scenario): void {
  const { fileStore, clock } = services;
  const { profile, presets, supplements, dayCount } = scenario;
  const onboardedAt = getDayStart(shiftDay(toDayKey(clock.getNow()), 1 - dayCount)).toISOString();
  const mainData: MainData = {
    ...INITIAL_MAIN_DATA,
    profile,
    presets,
    supplements,
    initialGoals: { waterGoalMl: profile.waterGoalMl, proteinGoalG: profile.proteinGoalG },
    onboardedAt,
    firstUseAt: onboardedAt,
  };
  fileStore.writeFile(MAIN_FILE_NAME, serializeFile(mainData));
  generateMonths(scenario, clock.getNow()).forEach((data, month) =>
    fileStore.writeFile(getMonthFileName(month), serializeFile(data)),
  );

  // One run of the store saves the streak checkpoint, which daily use would have kept current.
  const store = createAppStore(services);
  loadStore(store);
  refreshTime(store);
  saveStore(store);
}
