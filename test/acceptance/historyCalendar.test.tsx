import { screen } from 'expo-router/testing-library';

import { getMonthFileName } from '@/store/storage/format';

import { createTestServices } from '../support/createTestRuntime';
import { listHeadingLabels, listRowLabels } from '../support/historyQueries';
import { recordUsage } from '../support/recordUsage';
import { press, renderApp } from '../support/renderApp';

async function renderCalendar(view: 'Week' | 'Month', options) {
  const app = await renderApp({ ...options, initialUrl: '/history' });
  await press(view, 'radio');
  return app;
}

function listDayLabels() {
  return screen
    .getAllByRole('radio', { name: /day \d+ / })
    .map((day) => day.props.accessibilityLabel);
}

function recordFromTuesday() {
  const usage = recordUsage('2027-01-12T07:00');
  usage.logWater('2027-01-12T09:00', 2000);
  usage.logProtein('2027-01-12T12:00', 100);
  usage.logWater('2027-01-14T09:00', 1500);
  return usage.closeUntil('2027-01-14T15:00');
}

test('states the completion of each day, and distinguishes the days without one', async () => {
  await renderCalendar('Week', { services: recordFromTuesday() });
  expect(listDayLabels()).toEqual([
    'Monday 11 January, before you started',
    'Tuesday 12 January, 100% complete',
    'Wednesday 13 January, 0% complete',
    'Today, Thursday 14 January, 50% complete',
    'Friday 15 January, still to come',
    'Saturday 16 January, still to come',
    'Sunday 17 January, still to come',
  ]);
});

test('shows every day of the month', async () => {
  await renderCalendar('Month', { services: recordFromTuesday() });
  expect(listDayLabels()).toHaveLength(31);
});

test('starts the week on the first weekday of the phone', async () => {
  const services = recordFromTuesday();
  services.deviceSettings.firstWeekday = 0;
  await renderCalendar('Week', { services });
  expect(listDayLabels()[0]).toMatch(/^Sunday 10 January/);
});

test('opens the logs of a day on a tap', async () => {
  await renderCalendar('Month', { services: recordFromTuesday() });
  await press(/^Tuesday 12 January/, 'radio');
  expect(listRowLabels()).toEqual(['Protein, 12:00, 100 g', 'Water, 09:00, 2,000 ml']);
});

test('says when the selected day has no logs', async () => {
  await renderCalendar('Week', { services: recordFromTuesday() });
  await press(/^Wednesday/, 'radio');
  expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
});

test('disables a future day', async () => {
  await renderCalendar('Week', { services: recordFromTuesday() });
  expect(screen.getByRole('radio', { name: /^Friday/ })).toBeDisabled();
});

test('goes back as far as the month of first use', async () => {
  await renderCalendar('Month', { scenario: 'typical' });
  await press('Previous month');
  await press('Previous month');
  expect(screen.getByText('November 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('selects today when the next period would select a future day', async () => {
  await renderCalendar('Week', { scenario: 'typical' });
  await press('Previous week');
  await press(/^Sunday/, 'radio');
  await press('Next week');
  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
});

test('follows today across midnight', async () => {
  const { advanceClockTo } = await renderCalendar('Week', { services: recordFromTuesday() });
  await advanceClockTo('2027-01-15T00:00');
  expect(screen.getByRole('radio', { name: /^Today, Friday/ })).toBeChecked();
});

test('shows no figures for an unreadable month until Retry succeeds', async () => {
  const services = createTestServices({ scenario: 'typical' });
  services.fileStore.unreadableFileNames.add(getMonthFileName('2026-11'));
  await renderCalendar('Month', { services });
  await press('Previous month');
  await press('Previous month');
  expect(screen.queryByRole('radio', { name: /complete$/ })).toBeNull();
  expect(listHeadingLabels()).toEqual([]);

  services.fileStore.unreadableFileNames.clear();
  await press('Retry');
  expect(screen.getAllByRole('radio', { name: /complete$/ })).toHaveLength(29);
});
