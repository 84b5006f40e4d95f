import { screen } from 'expo-router/testing-library';

import { listDays } from '@/domain/days';
import { updateProfile } from '@/store/profileActions';
import { getMonthFileName } from '@/store/storage/format';

import { createTestServices } from '../support/createTestRuntime';
import { recordUsage } from '../support/recordUsage';
import { openTab, press, renderApp } from '../support/renderApp';

function renderInsights(options) {
  return renderApp({ ...options, initialUrl: '/insights' });
}

/** Onboards on `firstDay`, and meets the water goal on every day through `lastDay`. */
function recordDays(firstDay, lastDay, { proteinG = 0, proteinGoalG = 100 } = {}) {
  const usage = recordUsage(`${firstDay}T07:00`, { proteinGoalG });
  for (const day of listDays(firstDay, lastDay)) {
    usage.logWater(`${day}T09:00`, 2000);
    if (proteinG > 0) usage.logProtein(`${day}T12:00`, proteinG);
  }
  return usage;
}

describe('score', () => {
  test('check 11: a week at 100% water, 50% protein and no supplements scores 83', async () => {
    const usage = recordDays('2027-01-04', '2027-01-10', { proteinG: 50 });
    await renderApp({ services: usage.closeUntil('2027-01-10T21:00') });
    await openTab('Insights');
    expect(screen.getByLabelText('Score 83 out of 100')).toHaveTextContent('83Score');
  });

  test('lists only the parts that apply', async () => {
    const usage = recordDays('2027-01-04', '2027-01-10', { proteinG: 50 });
    await renderInsights({ services: usage.closeUntil('2027-01-10T21:00') });
    const labels = screen.getAllByLabelText(/%$/).map((part) => part.props['aria-label']);
    expect(labels).toEqual(['Water: 100%', 'Protein: 50%']);
  });

  test('covers the days from first use through today', async () => {
    const usage = recordDays('2027-01-14', '2027-01-15', { proteinG: 100 });
    await renderInsights({ services: usage.closeUntil('2027-01-15T20:00') });
    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  });

  test('scores 100 for water alone, and omits protein, when protein is off', async () => {
    const usage = recordDays('2027-01-04', '2027-01-10', { proteinGoalG: 0 });
    await renderInsights({ services: usage.closeUntil('2027-01-10T21:00') });
    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
    expect(screen.queryByText(/Protein/)).toBeNull();
  });

  test('keeps the score of an earlier week after protein is switched off', async () => {
    const usage = recordDays('2027-01-04', '2027-01-11', { proteinG: 50 });
    updateProfile(usage.store, { proteinGoalG: 0 });
    await renderInsights({ services: usage.closeUntil('2027-01-11T21:00') });
    await press('Previous week');
    expect(screen.getByLabelText('Score 83 out of 100')).toBeOnTheScreen();
  });

  test('shows the change from the week before', async () => {
    const usage = recordDays('2027-01-04', '2027-01-10', { proteinG: 50 });
    usage.logWater('2027-01-11T09:00', 2000);
    await renderInsights({ services: usage.closeUntil('2027-01-11T21:00') });
    expect(screen.getByLabelText('Score down 16 on the week before')).toHaveTextContent(/−16/);
  });

  test('shows no change in the first week', async () => {
    const usage = recordDays('2027-01-14', '2027-01-14');
    await renderInsights({ services: usage.closeUntil('2027-01-14T21:00') });
    expect(screen.getByText('Week 1')).toBeOnTheScreen();
  });

  test('shows the best day', async () => {
    const usage = recordDays('2027-01-11', '2027-01-12');
    usage.logWater('2027-01-13T09:00', 500);
    await renderInsights({ services: usage.closeUntil('2027-01-13T21:00') });
    expect(screen.getByLabelText('Best day: Tuesday')).toBeOnTheScreen();
  });

  test('shows adherence by supplement', async () => {
    await renderInsights({ scenario: 'typical' });
    expect(screen.getByLabelText('Supplements: 17 of 20 doses taken')).toBeOnTheScreen();
    expect(screen.getByLabelText('Magnesium: 2 of 4 doses taken')).toBeOnTheScreen();
  });
});

describe('streak, with the goal met from Monday to Wednesday', () => {
  const recordThreeDays = () => recordDays('2027-01-11', '2027-01-13');

  test('is 3 on Thursday morning', async () => {
    await renderInsights({ services: recordThreeDays().closeUntil('2027-01-14T08:00') });
    expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
  });

  test('is 4 once the goal is met on Thursday', async () => {
    const usage = recordThreeDays();
    usage.logWater('2027-01-14T09:00', 2000);
    await renderInsights({ services: usage.closeUntil('2027-01-14T10:00') });
    expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();
  });

  test('is 0 on Friday when Thursday was missed', async () => {
    const services = recordThreeDays().closeUntil('2027-01-14T23:50');
    const { advanceClockTo } = await renderInsights({ services });
    await advanceClockTo('2027-01-15T00:00');
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('has a spoken summary', async () => {
    await renderInsights({ scenario: 'typical' });
    const summary = 'Water chart. Daily average 2,650 ml. Goal met on 3 of 4 days.';
    expect(screen.getByLabelText(summary)).toBeOnTheScreen();
  });

  test('shows the value of a day after a tap on its bar', async () => {
    await renderInsights({ scenario: 'typical' });
    await press('Water, Thursday: 1,400 ml of 2,800 ml');
    expect(screen.getByLabelText(/^Water chart/)).toHaveTextContent(/Water · Thursday1,400 ml/);
  });

  test('returns to the average after a second tap', async () => {
    await renderInsights({ scenario: 'typical' });
    await press(/^Water, Thursday/);
    await press(/^Water, Thursday/);
    expect(screen.getByLabelText(/^Water chart/)).toHaveTextContent(/daily average2,650 ml/);
  });
});

describe('weeks', () => {
  test('reaches last week in two taps from Today', async () => {
    await renderApp({ scenario: 'typical' });
    await openTab('Insights');
    await press('Previous week');
    expect(screen.getByText('Last week · 4–10 January')).toBeOnTheScreen();
  });

  test.each([
    [1, 'This week · 4–10 January'],
    [0, 'This week · 10–16 January'],
  ])('starts the week on weekday %i of the phone', async (firstWeekday, expectedSubtitle) => {
    const services = createTestServices({ now: '2027-01-10T12:00' });
    services.deviceSettings.firstWeekday = firstWeekday;
    await renderInsights({ services });
    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  test('stops at the first week of use', async () => {
    const usage = recordDays('2027-01-10', '2027-01-11');
    await renderInsights({ services: usage.closeUntil('2027-01-11T21:00') });
    await press('Previous week');
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('stops at the current week', async () => {
    await renderInsights({ scenario: 'typical' });
    await press('Previous week');
    await press('Next week');
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('moves to the new week at midnight, and keeps the streak in view', async () => {
    const services = recordDays('2027-01-09', '2027-01-10').closeUntil('2027-01-10T23:50');
    const { advanceClockTo } = await renderInsights({ services });
    await advanceClockTo('2027-01-11T00:00');
    expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });

  test('leads to Today on the first day', async () => {
    await renderInsights({ scenario: 'onboarded' });
    expect(screen.getByText('Your first week starts today')).toBeOnTheScreen();
    await press('Log a drink');
    expect(screen).toHavePathname('/');
  });

  test('leads to History from an earlier week without logs', async () => {
    await renderInsights({ scenario: 'lapsed' });
    await press('Previous week');
    await press('Open History');
    expect(screen).toHavePathname('/history');
  });

  test('shows no score for an unreadable week until Retry succeeds', async () => {
    const services = createTestServices({ scenario: 'typical' });
    services.fileStore.unreadableFileNames.add(getMonthFileName('2026-12'));
    await renderInsights({ services });
    await press('Previous week');
    await press('Previous week');
    expect(screen.queryByLabelText(/out of 100$/)).toBeNull();

    services.fileStore.unreadableFileNames.clear();
    await press('Retry');
    expect(screen.getByLabelText(/out of 100$/)).toBeOnTheScreen();
  });
});
