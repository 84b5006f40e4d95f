import fc from 'fast-check';

import { shiftDay } from '@/domain/days';

import { refreshTime } from './deviceActions';
import { deleteLog } from './logActions';
import { updateProfile } from './profileActions';
import { selectStreakDayCount } from './selectors';
import { createTestRuntime, createTestServices } from '../../test/support/createTestRuntime';
import { loadDaySummary, logWaterAt } from '../../test/support/storeFixtures';
import { setTimeZone } from '../../test/support/timeZone';

function recountStreak(store) {
  const { today } = store.getState();
  let dayCount = 0;
  while (loadDaySummary(store, shiftDay(today, -dayCount - 1)).isWaterGoalMet) dayCount += 1;
  return dayCount + (loadDaySummary(store, today).isWaterGoalMet ? 1 : 0);
}

test('reports a one-year streak without reading an earlier month', () => {
  const services = createTestServices({ scenario: 'one-year' });
  services.fileStore.unreadableFileNames.add('2026-12.json');
  expect(selectStreakDayCount(createTestRuntime({ services }).store.getState())).toBe(364);
});

test('equals a full recount after any logs, deletions, clock changes and zone changes', () => {
  const operations = fc.array(
    fc.record({
      type: fc.constantFrom('log', 'log', 'log', 'log', 'delete', 'advance', 'rewind', 'travel'),
      daysAgo: fc.integer({ min: 0, max: 5 }),
    }),
    { minLength: 15, maxLength: 40 },
  );
  fc.assert(
    fc.property(operations, (steps) => {
      setTimeZone('Europe/Berlin');
      const { store, services } = createTestRuntime({ now: '2027-02-02T12:00' });
      updateProfile(store, { waterGoalMl: 2000 });
      for (const { type, daysAgo } of steps) {
        const day = shiftDay(store.getState().today, -daysAgo);
        const shiftClock = (dayCount) =>
          services.clock.setNow(new Date(`${shiftDay(store.getState().today, dayCount)}T12:00`));
        if (type === 'log') [1, 2].forEach(() => logWaterAt(store, 1500, `${day}T05:00`));
        if (type === 'delete')
          loadDaySummary(store, day).logs.forEach((log) => deleteLog(store, log));
        if (type === 'advance') shiftClock(1);
        if (type === 'rewind') shiftClock(-1);
        if (type === 'travel')
          setTimeZone(daysAgo % 2 === 0 ? 'America/Los_Angeles' : 'Asia/Tokyo');
        refreshTime(store);
        expect(selectStreakDayCount(store.getState())).toBe(recountStreak(store));
      }
    }),
    { seed: 1403, numRuns: 150 },
  );
});
