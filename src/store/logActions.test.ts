import {
  addLogs,
  createProteinLog,
  deleteLog,
  logWater,
  saveLog,
  undoLastChange,
} from './logActions';
import { selectFirstUseDay, selectTodaySummary } from './selectors';
import { saveStore } from './storageActions';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { loadDaySummary, logWaterAt } from '../../test/support/storeFixtures';

const getWaterMl = (store) => selectTodaySummary(store.getState()).waterMl;

test('undoes only the latest change', () => {
  const { store } = createTestRuntime();
  logWater(store, 250);
  logWater(store, 500);
  undoLastChange(store);
  undoLastChange(store);
  expect(getWaterMl(store)).toBe(250);
});

test('undoes an edit', () => {
  const { store } = createTestRuntime();
  const log = logWaterAt(store, 250, '2027-01-14T09:00');
  saveLog(store, { ...log, amountMl: 400 });
  undoLastChange(store);
  expect(selectTodaySummary(store.getState()).logs).toEqual([log]);
});

test('undoes a deletion', () => {
  const { store } = createTestRuntime();
  deleteLog(store, logWaterAt(store, 250, '2027-01-14T09:00'));
  undoLastChange(store);
  expect(getWaterMl(store)).toBe(250);
});

test('sums 10.1 g and 20.2 g to 30.3 g', () => {
  const { store } = createTestRuntime();
  addLogs(
    store,
    [10.1, 20.2].map((grams) => createProteinLog(store, { grams, label: null })),
  );
  expect(selectTodaySummary(store.getState()).proteinG).toBe(30.3);
});

test('throws for an amount outside the limits', () => {
  const { store } = createTestRuntime();
  expect(() => logWater(store, 2400)).toThrow(
    'amountMl must be an integer from 1 to 2000, received 2400',
  );
});

test('assigns a log to the new day when midnight passed without a clock tick', () => {
  const { store, services } = createTestRuntime({ now: '2027-01-31T23:59' });
  services.clock.setNow(new Date('2027-02-01T00:00:01'));
  logWater(store, 250);
  expect(selectTodaySummary(store.getState())).toMatchObject({ day: '2027-02-01', waterMl: 250 });
});

test('keeps the other logs of an unloaded month that receives a back-dated log', () => {
  const { store, services } = createTestRuntime({ scenario: 'one-year' });
  logWaterAt(store, 500, '2026-06-15T21:00');
  saveStore(store);
  expect(loadDaySummary(createTestRuntime({ services }).store, '2026-06-15').logs).toHaveLength(26);
});

test('moves first use to an earlier back-dated log', () => {
  const { store } = createTestRuntime();
  logWaterAt(store, 500, '2026-11-03T21:00');
  expect(selectFirstUseDay(store.getState())).toBe('2026-11-03');
});

test('restores first use when the back-dated log is undone', () => {
  const { store } = createTestRuntime();
  logWaterAt(store, 500, '2026-11-03T21:00');
  saveStore(store);
  undoLastChange(store);
  expect(selectFirstUseDay(store.getState())).toBe('2027-01-14');
});
