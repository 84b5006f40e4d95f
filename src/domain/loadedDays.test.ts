import fc from 'fast-check';

import { createAppRuntime } from '@/services/appRuntime';
import { loadDays } from '@/store/monthLoading';

import { shiftDay } from './days';
import { EMPTY_MONTH } from './history';
import { findOldestLoadedDay } from './loadedDays';
import { recordUsage } from '../../test/support/recordUsage';

const FIRST_USE_DAY = '2026-06-15';
const TODAY = '2027-01-14';

function createMonth(firstSnapshotDay: string) {
  return { logs: [], dayStates: [{ date: firstSnapshotDay }] };
}

describe('findOldestLoadedDay', () => {
  it('returns the next day when the month of lastDay is not loaded', () => {
    expect(findOldestLoadedDay({}, FIRST_USE_DAY, TODAY)).toBe('2027-01-15');
  });

  it('excludes the first day of the oldest loaded month', () => {
    const months = { '2027-01': createMonth('2027-01-01') };
    expect(findOldestLoadedDay(months, FIRST_USE_DAY, TODAY)).toBe('2027-01-02');
  });

  it('excludes the days whose snapshot is in a month that is not loaded', () => {
    const months = { '2027-01': createMonth('2027-01-09'), '2026-12': EMPTY_MONTH };
    expect(findOldestLoadedDay(months, FIRST_USE_DAY, TODAY)).toBe('2027-01-09');
  });

  it('stops at a gap between loaded months', () => {
    const months = { '2027-01': createMonth('2027-01-01'), '2026-11': createMonth('2026-11-01') };
    expect(findOldestLoadedDay(months, FIRST_USE_DAY, TODAY)).toBe('2027-01-02');
  });

  it('returns firstUseDay once its month is loaded', () => {
    expect(findOldestLoadedDay({ '2027-01': EMPTY_MONTH }, '2027-01-05', TODAY)).toBe('2027-01-05');
  });

  it('covers every range that loadDays has loaded', () => {
    const dayArbitrary = fc.nat(200).map((offset) => shiftDay(FIRST_USE_DAY, offset));
    const property = fc.property(
      fc.array(dayArbitrary, { maxLength: 4 }),
      fc.tuple(dayArbitrary, dayArbitrary),
      (usageDays, rangeEnds) => {
        const usage = recordUsage(`${FIRST_USE_DAY}T08:00`);
        [...usageDays].sort().forEach((day) => usage.setNow(`${day}T09:00`));
        const runtime = createAppRuntime(usage.closeUntil(`${TODAY}T09:00`));
        runtime.refreshStore();
        const [firstDay, lastDay] = [...rangeEnds].sort();

        loadDays(runtime.store, firstDay, lastDay);

        const { months } = runtime.store.getState();
        expect(findOldestLoadedDay(months, FIRST_USE_DAY, lastDay) <= firstDay).toBe(true);
      },
    );
    fc.assert(property, { seed: 20270114, numRuns: 200 });
  });
});
