import fc from 'fast-check';

import { filterActiveSupplements } from '@/domain/supplements';
import {
  addLogs,
  createWaterLog,
  deleteLog,
  logDose,
  logWater,
  saveLog,
  undoLastChange,
} from '@/store/logActions';
import { updateProfile } from '@/store/profileActions';
import { updateReminderSetting } from '@/store/reminderActions';
import { selectTodaySummary } from '@/store/selectors';
import { deleteSupplement, updateSupplement } from '@/store/supplementActions';

import { addFixedSupplement, addIntervalSupplement } from './fixtures';

/** The night times are those that daylight saving skips or repeats. */
const TIMES = ['00:00', '01:30', '02:30', '03:30', '08:00', '08:01', '12:15', '20:00', '23:59'];
const WAKING_HOURS = [
  { wakeTime: '07:00', sleepTime: '23:00' },
  { wakeTime: '05:45', sleepTime: '21:20' },
  { wakeTime: '10:00', sleepTime: '02:00' },
  { wakeTime: '09:10', sleepTime: '00:00' },
  { wakeTime: '19:00', sleepTime: '09:00' },
];

/** Returns a function that picks one of its options, in the same sequence for the same seed. */
export function createPicker(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  return <Option>(options: readonly Option[]) => options[values.pop() % options.length];
}

function pickTimes(pick) {
  return [...new Set([pick(TIMES), pick(TIMES), pick(TIMES)])].sort();
}

function changeLogs(store, pick) {
  const state = store.getState();
  const { logs, waterLogs } = selectTodaySummary(state);
  const supplements = filterActiveSupplements(state.supplements);
  const earlierInstant = new Date(state.nowMs - pick([1, 3, 20]) * 3_600_000).toISOString();
  pick([
    () => logWater(store, pick([50, 250, 330])),
    () => logWater(store, pick([500, 800, 2000])),
    () => addLogs(store, [createWaterLog(store, 400, earlierInstant)]),
    () => supplements.length > 0 && logDose(store, pick(supplements)),
    () => supplements.length > 0 && logDose(store, pick(supplements)),
    () => waterLogs.length > 0 && saveLog(store, { ...pick(waterLogs), amountMl: pick([1, 900]) }),
    () => logs.length > 0 && deleteLog(store, pick(logs)),
    () => undoLastChange(store),
  ])();
}

function changeSettings(store, pick) {
  const supplements = filterActiveSupplements(store.getState().supplements);
  const schedule = { fixedTimes: pickTimes(pick), intervalMin: pick([15, 45, 120, 480]) };
  const dosesPerDay = pick([1, schedule.fixedTimes.length]);
  const waterMode = pick(['smart', 'smart', 'smart', 'smart', 'fixed', 'interval', 'off']);
  pick([
    () => updateReminderSetting(store, 'water', { ...schedule, mode: waterMode }),
    () => updateReminderSetting(store, 'protein', { ...schedule, mode: pick(['off', 'fixed']) }),
    () => updateProfile(store, pick(WAKING_HOURS)),
    () => updateProfile(store, { waterGoalMl: pick([500, 2000, 2800, 10_000]) }),
    () => updateProfile(store, { unitVolume: pick(['ml', 'oz']), proteinGoalG: pick([0, 84, 84]) }),
    () => addFixedSupplement(store, 'Iron', schedule.fixedTimes, { dosesPerDay }),
    () => addIntervalSupplement(store, 'Creatine', ['01:00', '13:00'], schedule.intervalMin),
    () => supplements.length > 1 && deleteSupplement(store, pick(supplements).id),
    () =>
      supplements.length > 0 &&
      updateSupplement(store, pick(supplements).id, { ...schedule, dosesPerDay }),
  ])();
}

/** Does one thing that a user can do in the app, other than muting. */
export function performRandomAction(store, pick) {
  pick([changeLogs, changeLogs, changeSettings])(store, pick);
}
