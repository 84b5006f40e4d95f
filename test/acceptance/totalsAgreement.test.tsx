import { act, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { shiftDay } from '@/domain/days';
import { combineDayAndTime, fromMinuteOfDay } from '@/domain/timeOfDay';
import { addLogs, createDoseLog, createProteinLog, createWaterLog } from '@/store/logActions';

import { listHeadingLabels, scrollHistoryTo } from '../support/historyQueries';
import { recordUsage } from '../support/recordUsage';
import { advanceTimers, openTab, press, renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Each week crosses a month boundary. Two also contain a daylight saving transition. */
const WEEKS = [
  { timeZone: 'Europe/Berlin', monday: '2026-12-28', unit: 'ml' },
  { timeZone: 'America/Los_Angeles', monday: '2026-10-26', unit: 'oz' },
  { timeZone: 'Pacific/Auckland', monday: '2027-03-29', unit: 'ml' },
  { timeZone: 'Asia/Kolkata', monday: '2027-05-31', unit: 'oz' },
];

const minuteArbitrary = fc.oneof(fc.constantFrom(0, 1438), fc.nat(1438));
const dayArbitrary = fc.record({
  drinks: fc.array(fc.tuple(minuteArbitrary, fc.integer({ min: 1, max: 2000 })), {
    minLength: 1,
    maxLength: 4,
  }),
  /** In tenths of a gram. */
  servings: fc.array(fc.tuple(minuteArbitrary, fc.integer({ min: 5, max: 900 })), { maxLength: 2 }),
  doseMinutes: fc.array(minuteArbitrary, { maxLength: 3 }),
});
const weekSamples = fc.sample(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), {
  seed: 20270114,
  numRuns: WEEKS.length,
});

/** Computes a day's totals from the generated values, without any of the app's code. */
function calculateExpectedTotals({ drinks, servings, doseMinutes }, unit) {
  const toTenths = (amountMl) => (unit === 'ml' ? amountMl * 10 : Math.round(amountMl / 2.95735));
  const water = drinks.reduce((sum, [, amountMl]) => sum + toTenths(amountMl), 0) / 10;
  const protein = servings.reduce((sum, [, tenths]) => sum + tenths, 0) / 10;
  return {
    water,
    waterText: `${water.toLocaleString('en-GB')} ${unit}`,
    protein,
    doseCount: Math.min(doseMinutes.length, 2),
  };
}

function createLogs(store, supplement, day, { drinks, servings, doseMinutes }) {
  const toInstant = (minute) => combineDayAndTime(day, fromMinuteOfDay(minute)).toISOString();
  return [
    ...drinks.map(([minute, amountMl]) => createWaterLog(store, amountMl, toInstant(minute))),
    ...servings.map(([minute, tenths]) =>
      createProteinLog(store, { grams: tenths / 10, label: null }, toInstant(minute)),
    ),
    ...doseMinutes.map((minute) => createDoseLog(store, supplement, toInstant(minute))),
  ];
}

function expectLabel(text: string) {
  expect(screen.getAllByLabelText(text, { exact: false }).length).toBeGreaterThan(0);
}

function removeTitle(headingLabel: string) {
  return headingLabel.replace(/^.*?, (?=[\d,.]+ (ml|oz) of water)/, '');
}

async function collectListTotals() {
  const labels = new Set<string>();
  for (let offset = 0; offset <= 4000; offset += 500) {
    await scrollHistoryTo(offset);
    listHeadingLabels().forEach((label) => labels.add(label));
  }
  return [...labels].reverse().map(removeTitle);
}

async function collectCalendarTotals() {
  const labels: string[] = [];
  for (const weekday of WEEKDAYS) {
    await press(new RegExp(`${weekday} \\d`), 'radio');
    labels.push(...listHeadingLabels());
  }
  return labels.map(removeTitle);
}

test.each(WEEKS.map((week, index) => ({ ...week, days: weekSamples[index] })))(
  'Today, the widget, History, the calendar and Insights agree on each day in $timeZone',
  async ({ timeZone, monday, unit, days }) => {
    setTimeZone(timeZone);
    const expectedDays = days.map((day) => calculateExpectedTotals(day, unit));
    const usage = recordUsage(`${monday}T00:00`, { unitVolume: unit });
    const supplement = usage.addSupplement({ dosesPerDay: 2 });
    const services = usage.closeUntil(`${monday}T00:00`);
    const { store, advanceClockTo, unmount } = await renderApp({ services });

    for (const [index, expected] of expectedDays.entries()) {
      const day = shiftDay(monday, index);
      await advanceClockTo(`${day}T23:59`);
      act(() => void addLogs(store, createLogs(store, supplement, day, days[index])));
      await advanceTimers();

      expect(screen.getByRole('progressbar', { name: 'Water' })).toHaveAccessibilityValue({
        text: new RegExp(`^${expected.water.toLocaleString('en-GB')}( ${unit})? of `),
      });
      expectLabel(`Protein, ${expected.protein} of 100 g`);
      expectLabel(`${expected.doseCount} of 2 doses`);
      expect(services.widgetStore.read().content.summary).toMatchObject({
        day,
        displayedTotal: expected.water,
      });
    }

    // The restart makes the other screens read the days back from the month files.
    unmount();
    await renderApp({ services, initialUrl: '/history' });
    const expectedHeadings = expectedDays.map(
      ({ waterText, protein, doseCount }) =>
        `${waterText} of water, ${protein} g of protein, ${doseCount} of 2 doses`,
    );
    expect(await collectListTotals()).toEqual(expectedHeadings);
    await press('Week', 'radio');
    expect(await collectCalendarTotals()).toEqual(expectedHeadings);

    await openTab('Insights');
    expectedDays.forEach(({ waterText, protein }, index) => {
      expectLabel(`Water, ${WEEKDAYS[index]}: ${waterText} of`);
      expectLabel(`Protein, ${WEEKDAYS[index]}: ${protein} g of`);
    });
    const doseCount = expectedDays.reduce((sum, day) => sum + day.doseCount, 0);
    expectLabel(`Supplements: ${doseCount} of 14 doses taken`);
  },
);
