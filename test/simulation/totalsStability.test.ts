import fc from 'fast-check';

import { shiftDay } from '@/domain/days';
import { summarizeDay } from '@/domain/daySummary';
import { calculateCompletion } from '@/domain/score';
import { filterActiveSupplements } from '@/domain/supplements';
import { loadDays } from '@/store/monthLoading';
import { updateProfile } from '@/store/profileActions';
import { deleteSupplement, updateSupplement } from '@/store/supplementActions';

import { createTestRuntime } from '../support/createTestRuntime';
import { recordUsage } from '../support/recordUsage';

const FIRST_DAY = '2026-12-27';

const createIntegerArbitrary = (min: number, max: number) => fc.integer({ min, max });

function createActionArbitrary(type: string, valueArbitrary) {
  return fc.record({ type: fc.constant(type), value: valueArbitrary, supplementIndex: fc.nat(5) });
}

const actionArbitrary = fc.oneof(
  createActionArbitrary('logWater', createIntegerArbitrary(1, 2000)),
  createActionArbitrary('logProtein', createIntegerArbitrary(1, 150)),
  createActionArbitrary('logDose', fc.constant(1)),
  createActionArbitrary('setWaterGoal', createIntegerArbitrary(500, 5000)),
  createActionArbitrary('setProteinGoal', fc.constantFrom(0, 60, 176)),
  createActionArbitrary('addSupplement', createIntegerArbitrary(1, 6)),
  createActionArbitrary('setDosesPerDay', createIntegerArbitrary(1, 6)),
  createActionArbitrary('deleteSupplement', fc.constant(1)),
);

/** A day of use, and the number of days until the next one. */
const usageDayArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { maxLength: 8 }),
  gapDayCount: fc.constantFrom(1, 1, 1, 3, 40),
});

function applyAction(usage, time: string, { type, value, supplementIndex }) {
  const supplements = filterActiveSupplements(usage.store.getState().supplements);
  const supplement = supplements[supplementIndex % supplements.length];
  const handlers = {
    logWater: () => usage.logWater(time, value),
    logProtein: () => usage.logProtein(time, value),
    logDose: () => supplement && usage.logDose(time, supplement),
    setWaterGoal: () => updateProfile(usage.store, { waterGoalMl: value }),
    setProteinGoal: () => updateProfile(usage.store, { proteinGoalG: value }),
    addSupplement: () => usage.addSupplement({ dosesPerDay: value }),
    setDosesPerDay: () =>
      supplement && updateSupplement(usage.store, supplement.id, { dosesPerDay: value }),
    deleteSupplement: () => supplement && deleteSupplement(usage.store, supplement.id),
  };
  handlers[type]();
}

function describeScore(summary) {
  const { waterGoalMl, proteinGoalG, dueDoseCount } = summary;
  return { waterGoalMl, proteinGoalG, dueDoseCount, completion: calculateCompletion(summary) };
}

test('a later change to a goal or a supplement never changes the score of an earlier day', () => {
  const usageArbitrary = fc.array(usageDayArbitrary, { minLength: 2, maxLength: 8 });
  const property = fc.property(usageArbitrary, (usageDays) => {
    const usage = recordUsage(`${FIRST_DAY}T07:00`);
    const expectedScores = new Map();
    let day = FIRST_DAY;

    for (const { actions, gapDayCount } of usageDays) {
      usage.setNow(`${day}T12:00`);
      actions.forEach((action) => applyAction(usage, `${day}T12:00`, action));
      // The last day of the gap has no snapshot of its own.
      for (const finishedDay of [day, shiftDay(day, gapDayCount - 1)]) {
        const [summary] = usage.summarizeDays(finishedDay, finishedDay);
        expectedScores.set(finishedDay, describeScore(summary));
      }
      day = shiftDay(day, gapDayCount);
    }

    const { store } = createTestRuntime({ services: usage.closeUntil(`${day}T12:00`) });
    for (const [earlierDay, expectedScore] of [...expectedScores].reverse()) {
      loadDays(store, earlierDay, earlierDay);
      expect(describeScore(summarizeDay(store.getState(), earlierDay))).toEqual(expectedScore);
    }
  });
  fc.assert(property, { seed: 20270114, numRuns: 150 });
});
