import { collectLogPage } from './listItems';
import { recordUsage } from '../../../../test/support/recordUsage';

const RANGE = { firstDay: '2026-12-30', lastDay: '2027-01-01' };

/** In Berlin, 00:30 on 1 January is in the UTC month of December. */
function recordNewYear() {
  const usage = recordUsage('2026-12-30T07:00');
  usage.logProtein('2026-12-30T12:00', 30);
  usage.logWater('2026-12-31T23:59', 100);
  usage.logWater('2027-01-01T00:30', 200);
  usage.logWater('2027-01-01T09:00', 300);
  return usage.store.getState().months;
}

function listAmountsByDay({ groups }) {
  return groups.map(({ day, logs }) => [day, logs.map((log) => log.amountMl ?? log.grams)]);
}

describe('collectLogPage', () => {
  it('groups by local day across month files, newest first', () => {
    expect(listAmountsByDay(collectLogPage(recordNewYear(), RANGE, null, 10))).toEqual([
      ['2027-01-01', [300, 200]],
      ['2026-12-31', [100]],
      ['2026-12-30', [30]],
    ]);
  });

  it('completes the day on which minLogCount is reached', () => {
    const page = collectLogPage(recordNewYear(), RANGE, null, 1);
    expect(listAmountsByDay(page)).toEqual([['2027-01-01', [300, 200]]]);
  });

  it('omits the days without a log of the given type', () => {
    const page = collectLogPage(recordNewYear(), RANGE, 'protein', 10);
    expect(listAmountsByDay(page)).toEqual([['2026-12-30', [30]]]);
  });

  it('stops at the start of the range', () => {
    const page = collectLogPage(recordNewYear(), { ...RANGE, firstDay: '2026-12-31' }, null, 10);
    expect(page.logCount).toBe(3);
  });
});
