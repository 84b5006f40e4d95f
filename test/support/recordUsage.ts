import { listDays } from '@/domain/days';
import { summarizeDay } from '@/domain/daySummary';
import { refreshTime } from '@/store/deviceActions';
import { addLogs, createDoseLog, createProteinLog, createWaterLog } from '@/store/logActions';
import { loadDays } from '@/store/monthLoading';
import { completeOnboarding, type ProfileChanges } from '@/store/profileActions';
import { saveStore } from '@/store/storageActions';
import { addSupplement, type SupplementFields } from '@/store/supplementActions';

import { createTestRuntime } from './createTestRuntime';
import { VITAMIN_D } from './storeFixtures';

/**
 * Onboards at `onboardingTime` with goals of 2000 ml and 100 g unless `answers` differs. Returns
 * functions that record use through the real store. Each log first moves the clock to its time.
 */
export function recordUsage(onboardingTime: string, answers: ProfileChanges = {}) {
  const { store, services } = createTestRuntime({ now: onboardingTime, scenario: 'empty' });
  completeOnboarding(store, answers);

  function setNow(time: string) {
    services.clock.setNow(new Date(time));
    refreshTime(store);
  }

  return {
    store,
    services,
    setNow,
    addSupplement(fields: Partial<SupplementFields> = {}) {
      return addSupplement(store, { ...VITAMIN_D, ...fields });
    },
    logWater(time: string, amountMl: number) {
      setNow(time);
      addLogs(store, [createWaterLog(store, amountMl)]);
    },
    logProtein(time: string, grams: number, label: string | null = null) {
      setNow(time);
      addLogs(store, [createProteinLog(store, { grams, label })]);
    },
    logDose(time: string, supplement) {
      setNow(time);
      addLogs(store, [createDoseLog(store, supplement)]);
    },
    summarizeDays(firstDay: string, lastDay: string) {
      loadDays(store, firstDay, lastDay);
      return listDays(firstDay, lastDay).map((day) => summarizeDay(store.getState(), day));
    },
    /** Saves, moves the clock to `time` and returns the services for the next start. */
    closeUntil(time: string) {
      saveStore(store);
      services.clock.setNow(new Date(time));
      return services;
    },
  };
}
