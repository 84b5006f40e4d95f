import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { logWater } from '@/store/logActions';
import { updateProfile } from '@/store/profileActions';

import { createTestServices } from '../support/createTestRuntime';
import { formatFireTime, TODAY } from '../support/reminders/fixtures';
import { advanceTimers, enterText, pickValue, press, renderApp } from '../support/renderApp';

async function openReminders(options = {}) {
  const app = await renderApp({ initialUrl: '/reminders', ...options });
  const listTimesToday = () =>
    app.services.notifier
      .listPendingNotifications()
      .map(formatFireTime)
      .filter((time) => time.startsWith(TODAY))
      .map((time) => time.slice(-5));
  return { ...app, listTimesToday, getWater: () => app.store.getState().reminderSettings.water };
}

async function selectMode(target, mode) {
  const control = within(screen.getByLabelText(`${target} reminders`));
  fireEvent.press(control.getByRole('radio', { name: mode }));
  await advanceTimers();
}

async function enterInterval(text) {
  enterText('Remind me every', text);
  await advanceTimers();
}

describe('fixed times', () => {
  test.each(['Water', 'Protein'])('a time for %s is scheduled', async (target) => {
    const { listTimesToday } = await openReminders();
    await selectMode('Water', 'Off');
    await selectMode(target, 'Fixed');
    await pickValue('Add time', '17:50');
    expect(listTimesToday()).toEqual(['17:50']);
  });

  test('no time shows a message and is not saved', async () => {
    const { getWater } = await openReminders();
    await selectMode('Water', 'Fixed');
    expect(screen.getByText('Add at least one time.')).toBeOnTheScreen();
    expect(getWater().mode).toBe('smart');
  });

  test('a duplicate shows a message and is not saved', async () => {
    const { getWater } = await openReminders();
    await selectMode('Water', 'Fixed');
    await pickValue('Add time', '17:50');
    await pickValue('Add time', '17:50');
    expect(screen.getByText('Each time can only be used once.')).toBeOnTheScreen();
    expect(getWater().fixedTimes).toEqual(['17:50']);
  });

  test('the times are kept while another mode is chosen', async () => {
    const { listTimesToday } = await openReminders();
    await selectMode('Water', 'Fixed');
    await pickValue('Add time', '17:50');
    await selectMode('Water', 'Smart');
    await selectMode('Water', 'Fixed');
    expect(listTimesToday()).toEqual(['17:50']);
  });
});

describe('interval', () => {
  test('a valid interval is scheduled from wake to sleep', async () => {
    const { listTimesToday } = await openReminders();
    await selectMode('Water', 'Interval');
    await enterInterval('240');
    expect(listTimesToday()).toEqual(['15:00', '19:00', '23:00']);
  });

  test.each(['14', '481', ''])('"%s" shows a message and is not saved', async (text) => {
    const { getWater } = await openReminders();
    await selectMode('Water', 'Interval');
    await enterInterval(text);
    expect(screen.getByText('Enter an amount between 15 and 480 min.')).toBeOnTheScreen();
    expect(getWater().intervalMin).toBe(120);
  });

  test('typing 500 does not leave 50 saved', async () => {
    const { getWater } = await openReminders();
    await selectMode('Water', 'Interval');
    await enterInterval('90');
    await advanceTimers(3000);
    for (const text of ['5', '50', '500']) await enterInterval(text);
    expect(getWater().intervalMin).toBe(90);
  });
});

describe('the pace chart', () => {
  test('states the intake, the pace and the next reminder', async () => {
    await openReminders({ scenario: 'typical' });
    const summary = 'Pace chart. 1,400 ml logged, 1,254 ml expected by now. Nudge at 16:30.';
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('states that reminders are muted', async () => {
    await openReminders();
    await press('Mute today', 'switch');
    expect(screen.getByRole('img', { name: /Muted until tomorrow/ })).toBeOnTheScreen();
  });

  test('states that the goal is reached', async () => {
    const { store } = await openReminders();
    act(() => [1400, 1400].forEach((amountMl) => logWater(store, amountMl)));
    await advanceTimers();
    expect(screen.getByRole('img', { name: /Goal reached/ })).toBeOnTheScreen();
  });
});

test('Coming up lists the next reminder of each subject', async () => {
  await openReminders({ scenario: 'typical' });
  const times = screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
  expect(times).toEqual(['16:30', '18:00', '21:30', '08:00']);
  expect(screen.getByText('Tomorrow · 2 supplements')).toBeOnTheScreen();
});

test('Coming up says so when every reminder is off', async () => {
  await openReminders();
  await selectMode('Water', 'Off');
  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test('protein reminders are hidden while the protein goal is off', async () => {
  const { store } = await openReminders();
  act(() => updateProfile(store, { proteinGoalG: 0 }));
  await advanceTimers();
  expect(screen.queryByLabelText('Protein reminders')).toBeNull();
});

test('the banner asks for a permission that was never requested', async () => {
  const services = createTestServices();
  services.notifier.permission = 'undetermined';
  const { listTimesToday } = await openReminders({ services });
  await press('Allow notifications');
  expect(screen.queryByText('Turn on reminders')).toBeNull();
  expect(listTimesToday()[0]).toBe('14:30');
});

test('a row opens the exact alarm setting', async () => {
  const { services } = await openReminders();
  await press(/^Remind me on time/);
  expect(services.notifier.openedSettings).toEqual(['exactAlarms']);
});

test('that row is absent where the system has no exact alarm setting', async () => {
  const services = createTestServices();
  services.notifier.openExactAlarmSettings = null;
  await openReminders({ services });
  expect(screen.queryByText('Remind me on time')).toBeNull();
});

test('a row leads to the supplements', async () => {
  await openReminders();
  await press(/^Dose reminders/);
  expect(screen).toHavePathname('/supplements');
});

test('names the day on which reminders return when it is before the wake time', async () => {
  await renderApp({ initialUrl: '/reminders', now: '2027-01-12T00:10' });
  expect(screen.getByText('Reminders return on Wednesday')).toBeOnTheScreen();
});
