import { refreshTime } from './deviceActions';
import { logDose } from './logActions';
import { updateProfile } from './profileActions';
import { saveStore } from './storageActions';
import { addSupplement, updateSupplement } from './supplementActions';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { loadDaySummary, logWaterAt, VITAMIN_D } from '../../test/support/storeFixtures';
import { setTimeZone } from '../../test/support/timeZone';

const MONDAY_TO_WEDNESDAY = ['2027-01-11', '2027-01-12', '2027-01-13'];

function takeThreeDosesThenChangeSupplement() {
  const { store, services } = createTestRuntime({ now: '2027-01-11T08:00' });
  const supplement = addSupplement(store, VITAMIN_D);
  for (const day of MONDAY_TO_WEDNESDAY) {
    services.clock.setNow(new Date(`${day}T09:00`));
    logDose(store, supplement);
  }
  services.clock.setNow(new Date('2027-01-14T09:00'));
  updateSupplement(store, supplement.id, { doseAmount: 2000, dosesPerDay: 2 });
  return MONDAY_TO_WEDNESDAY.map((day) => loadDaySummary(store, day));
}

test('keeps the doses due of earlier days when a supplement changes', () => {
  const summaries = takeThreeDosesThenChangeSupplement();
  expect(summaries.map((day) => `${day.takenDoseCount}/${day.dueDoseCount}`)).toEqual([
    '1/1',
    '1/1',
    '1/1',
  ]);
});

test('keeps the amount of earlier doses when a supplement changes', () => {
  const summaries = takeThreeDosesThenChangeSupplement();
  expect(summaries.map((day) => day.logs[0].doseAmount)).toEqual([1000, 1000, 1000]);
});

test('applies a new goal from today', () => {
  const { store } = createTestRuntime({ scenario: 'typical' });
  updateProfile(store, { waterGoalMl: 3500 });
  expect(['2027-01-13', '2027-01-14'].map((day) => loadDaySummary(store, day).waterGoalMl)).toEqual(
    [2800, 3500],
  );
});

test('reads the snapshot for an unused day from a month that is not loaded', () => {
  const { store, services } = createTestRuntime();
  updateProfile(store, { waterGoalMl: 3500 });
  saveStore(store);
  services.clock.setNow(new Date('2027-09-10T09:00'));
  saveStore(createTestRuntime({ services }).store);
  expect(loadDaySummary(createTestRuntime({ services }).store, '2027-06-15').waterGoalMl).toBe(
    3500,
  );
});

test('regroups logs by the new time zone', () => {
  setTimeZone('America/Los_Angeles');
  const { store } = createTestRuntime();
  logWaterAt(store, 250, '2027-01-11T20:00');
  setTimeZone('Europe/Berlin');
  refreshTime(store);
  expect(['2027-01-11', '2027-01-12'].map((day) => loadDaySummary(store, day).waterMl)).toEqual([
    0, 250,
  ]);
});
