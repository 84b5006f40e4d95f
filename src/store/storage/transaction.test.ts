import fc from 'fast-check';

import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { logWaterAt } from '../../../test/support/storeFixtures';
import { deleteLog, saveLog } from '../logActions';
import { loadDays } from '../monthLoading';
import { updateProfile } from '../profileActions';
import { selectMainData } from '../selectors';
import { saveStore } from '../storageActions';

const DAYS = ['2026-11-20', '2026-12-31', '2027-01-01', '2027-01-14'];

const changes = fc.array(
  fc.record({
    type: fc.constantFrom('add', 'move', 'move', 'delete', 'setGoal'),
    day: fc.constantFrom(...DAYS),
    amountMl: fc.integer({ min: 500, max: 2000 }),
  }),
  { minLength: 1, maxLength: 3 },
);

function readData(store) {
  loadDays(store, DAYS[0], DAYS.at(-1));
  const state = store.getState();
  const logs = Object.keys(state.months)
    .sort()
    .flatMap((month) => state.months[month].logs);
  return { ...selectMainData(state), logs };
}

function applyChange(store, { type, day, amountMl }) {
  const [log] = readData(store).logs;
  if (type === 'add') logWaterAt(store, amountMl, `${day}T00:30`);
  if (type === 'move') saveLog(store, { ...log, loggedAt: `${day}T10:00:00.000Z` });
  if (type === 'delete') deleteLog(store, log);
  if (type === 'setGoal') updateProfile(store, { waterGoalMl: amountMl });
}

function createSavedStore() {
  const { store, services } = createTestRuntime();
  DAYS.forEach((day) => logWaterAt(store, 250, `${day}T09:00`));
  saveStore(store);
  return { store, services };
}

/** Starts on a copy of the files, first crashing after `mutationCount` steps of the recovery. */
function restartOnCopy(services, mutationCount = Infinity) {
  const fileStore = new MemoryFileStore(services.fileStore.files);
  fileStore.remainingMutationCount = mutationCount;
  createTestRuntime({ services: { ...services, fileStore } });
  fileStore.remainingMutationCount = Infinity;
  return createTestRuntime({ services: { ...services, fileStore } }).store;
}

test('leaves the old or the new data after a crash at any file operation', () => {
  fc.assert(
    fc.property(changes, fc.nat(6), (steps, recoveryMutationCount) => {
      for (let mutationCount = 0, isSaved = false; !isSaved; mutationCount += 1) {
        const { store, services } = createSavedStore();
        const oldData = readData(store);
        steps.forEach((step) => applyChange(store, step));
        const newData = readData(store);

        services.fileStore.remainingMutationCount = mutationCount;
        isSaved = saveStore(store);

        const restoredData = readData(restartOnCopy(services, recoveryMutationCount));
        expect(isSaved ? [newData] : [oldData, newData]).toContainEqual(restoredData);
      }
    }),
    { seed: 1404, numRuns: 25 },
  );
});

test('stores the latest data when a save succeeds after one that failed at any file operation', () => {
  fc.assert(
    fc.property(changes, fc.nat(16), (steps, mutationCount) => {
      const { store, services } = createSavedStore();
      steps.forEach((step) => applyChange(store, step));
      services.fileStore.remainingMutationCount = mutationCount;
      saveStore(store);

      services.fileStore.remainingMutationCount = Infinity;
      logWaterAt(store, 100, '2027-01-14T13:00');
      saveStore(store);

      expect(readData(restartOnCopy(services))).toEqual(readData(store));
    }),
    { seed: 1405, numRuns: 100 },
  );
});
