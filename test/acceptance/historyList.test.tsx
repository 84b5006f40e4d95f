import { act, screen } from 'expo-router/testing-library';

import { getMonthFileName } from '@/store/storage/format';
import { deleteSupplement, updateSupplement } from '@/store/supplementActions';

import { listHeadingLabels, listRowLabels, scrollHistoryTo } from '../support/historyQueries';
import { recordUsage } from '../support/recordUsage';
import { press, renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

function renderHistory(options) {
  return renderApp({ ...options, initialUrl: '/history' });
}

function recordTwoDays() {
  const usage = recordUsage('2027-01-13T07:00');
  usage.logDose('2027-01-13T08:02', usage.addSupplement());
  usage.logWater('2027-01-13T20:15', 500);
  usage.logProtein('2027-01-14T12:45', 46, 'Chicken breast');
  usage.logWater('2027-01-14T14:10', 250);
  return usage.closeUntil('2027-01-14T15:00');
}

/** One protein log, then two years without use. */
function recordLongGap() {
  const usage = recordUsage('2025-01-10T07:00');
  usage.logProtein('2025-01-10T12:00', 30);
  usage.logWater('2027-01-13T09:00', 2000);
  usage.logWater('2027-01-14T09:00', 250);
  return usage.closeUntil('2027-01-14T15:00');
}

describe('rows', () => {
  test('lists every log with its time, newest first', async () => {
    await renderHistory({ services: recordTwoDays() });
    expect(listRowLabels()).toEqual([
      'Water, 14:10, 250 ml',
      'Chicken breast, 12:45, 46 g',
      'Water, 20:15, 500 ml',
      'Vitamin D, 08:02, 1,000 IU',
    ]);
  });

  test('heads each day with its totals', async () => {
    await renderHistory({ services: recordTwoDays() });
    expect(listHeadingLabels()).toEqual([
      'Today, 250 ml of water, 46 g of protein, 0 of 1 dose',
      'Yesterday, 500 ml of water, 0 g of protein, 1 of 1 dose',
    ]);
  });

  test('marks a widget log', async () => {
    await renderHistory({ scenario: 'typical' });
    expect(listRowLabels()).toContain('Water, 11:15 · Widget, 450 ml');
  });

  test('follows the 12 hour setting of the phone', async () => {
    const services = recordTwoDays();
    services.deviceSettings.uses24HourClock = false;
    await renderHistory({ services });
    expect(listRowLabels()[0]).toMatch(/^Water, 2:10\spm/);
  });

  test('regroups a log by the current time zone', async () => {
    setTimeZone('America/Los_Angeles');
    const usage = recordUsage('2027-01-11T07:00');
    usage.logWater('2027-01-11T20:00', 500);
    const { advanceClockTo } = await renderHistory({
      services: usage.closeUntil('2027-01-14T09:00'),
    });

    setTimeZone('Europe/Berlin');
    await advanceClockTo('2027-01-14T19:00');

    expect(listHeadingLabels()).toEqual(['Tuesday 12 January, 500 ml of water, 0 g of protein']);
    expect(listRowLabels()).toEqual(['Water, 05:00, 500 ml']);
  });

  test('keeps the name, dose and count of earlier days after an edit and a deletion', async () => {
    const usage = recordUsage('2027-01-11T07:00');
    const supplement = usage.addSupplement();
    ['11', '12', '13'].forEach((day) => usage.logDose(`2027-01-${day}T08:00`, supplement));
    const { store } = await renderHistory({ services: usage.closeUntil('2027-01-14T09:00') });

    act(() => updateSupplement(store, supplement.id, { doseAmount: 2000, dosesPerDay: 2 }));
    act(() => deleteSupplement(store, supplement.id));

    expect(listRowLabels()).toEqual(Array(3).fill('Vitamin D, 08:00, 1,000 IU'));
    expect(screen.getAllByText('1/1')).toHaveLength(3);
  });

  test('reads "Nothing logged yet" without logs', async () => {
    await renderHistory({ scenario: 'onboarded' });
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  test('keeps only the selected type', async () => {
    await renderHistory({ services: recordTwoDays() });
    await press('Supplements', 'checkbox');
    expect(listRowLabels()).toEqual(['Vitamin D, 08:02, 1,000 IU']);
  });

  test('is cleared by a second tap', async () => {
    await renderHistory({ services: recordTwoDays() });
    await press('Water', 'checkbox');
    await press('Water', 'checkbox');
    expect(listRowLabels()).toHaveLength(4);
  });

  test('has its own empty state, which offers to clear it', async () => {
    await renderHistory({ services: recordLongGap() });
    await press('Supplements', 'checkbox');
    expect(screen.getByText('No supplement entries')).toBeOnTheScreen();
    await press('Show everything');
    expect(listRowLabels()).toHaveLength(3);
  });

  test('searches every month before it reports no match', async () => {
    const { store } = await renderHistory({ scenario: 'water-only' });
    await press('Protein', 'checkbox');
    await screen.findByText('No protein entries');
    expect(store.getState().months).toHaveProperty('2026-11');
  });
});

describe('older months', () => {
  test('continues across a gap of two years', async () => {
    await renderHistory({ services: recordLongGap() });
    expect(listRowLabels().at(-1)).toBe('Protein, 12:00, 30 g');
  });

  test('reads the previous month only when scrolling nears it', async () => {
    const { store } = await renderHistory({ scenario: 'one-year', now: '2027-01-04T14:10' });
    expect(store.getState().months).not.toHaveProperty('2026-12');
    await scrollHistoryTo(3500);
    expect(store.getState().months).toHaveProperty('2026-12');
  });

  test('mounts only the rows near the screen', async () => {
    await renderHistory({ scenario: 'one-year' });
    for (let offset = 3000; offset <= 30_000; offset += 3000) await scrollHistoryTo(offset);
    expect(listRowLabels().length).toBeLessThan(60);
    expect(listHeadingLabels().at(-1)).toMatch(/Dec 2026/);
  });

  test.each(['Retry', 'Try again'])('reads an unreadable month again on %s', async (buttonName) => {
    const services = recordLongGap();
    services.fileStore.unreadableFileNames.add(getMonthFileName('2025-01'));
    await renderHistory({ services });
    expect(screen.getByText('Older entries can’t be opened right now.')).toBeOnTheScreen();

    services.fileStore.unreadableFileNames.clear();
    await press(buttonName);
    expect(listRowLabels().at(-1)).toBe('Protein, 12:00, 30 g');
  });
});
