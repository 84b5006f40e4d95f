import { summarizeDay } from '@/domain/daySummary';
import { addLogs, createWaterLog } from '@/store/logActions';
import { loadDays } from '@/store/monthLoading';

export const VITAMIN_D = {
  name: 'Vitamin D',
  doseAmount: 1000,
  doseUnit: 'IU',
  dosesPerDay: 1,
  windowStart: '07:00',
  windowEnd: '23:00',
  reminderMode: 'off',
  fixedTimes: [],
  intervalMin: null,
};

/** Adds a water log at a local date and time, and returns it. */
export function logWaterAt(store, amountMl: number, time: string) {
  const log = createWaterLog(store, amountMl, new Date(time).toISOString());
  addLogs(store, [log]);
  return log;
}

export function loadDaySummary(store, day: string) {
  loadDays(store, day, day);
  return summarizeDay(store.getState(), day);
}
