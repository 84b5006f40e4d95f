import { act, screen } from 'expo-router/testing-library';

import { logDose } from '@/store/logActions';
import { updateReminderSetting } from '@/store/reminderActions';
import { selectTodaySummary } from '@/store/selectors';

import { addFixedSupplement, createReminderFixture } from '../support/reminders/fixtures';
import { advanceTimers, enterText, press, renderApp } from '../support/renderApp';

/** Delivers a notification of each target while the app is closed. */
async function deliverNotifications(supplementNames = ['Iron']) {
  const { store, services, notifier, advanceTo } = createReminderFixture();
  updateReminderSetting(store, 'protein', { mode: 'fixed', fixedTimes: ['08:30'] });
  supplementNames.forEach((name) => addFixedSupplement(store, name, ['08:00', '20:00']));
  await advanceTo('09:05');
  const delivered = notifier.takeDeliveredNotifications();

  async function respondTo(target, isActionPressed = false) {
    const notification = delivered.find((entry) => entry.target === target);
    act(() => notifier.sendResponse({ notification, isActionPressed }));
    await advanceTimers();
  }
  return { services, respondTo };
}

async function openApp({ supplementNames, initialUrl } = {}) {
  const { services, respondTo } = await deliverNotifications(supplementNames);
  const app = await renderApp({ services, initialUrl });
  return { ...app, respondTo, listLogs: () => selectTodaySummary(app.store.getState()).logs };
}

describe.each([
  ['smartWater', '/'],
  ['protein', '/log/protein'],
  ['dose', '/supplements'],
])('a tap on a %s notification opens %s', (target, pathname) => {
  test('from another screen, without logging', async () => {
    const { respondTo, listLogs } = await openApp({ initialUrl: '/settings' });
    await respondTo(target);
    expect(screen).toHavePathname(pathname);
    expect(listLogs()).toEqual([]);
  });

  test('from another tab', async () => {
    const { respondTo } = await openApp({ initialUrl: '/history' });
    await respondTo(target);
    expect(screen).toHavePathname(pathname);
  });

  test('when it launches the app', async () => {
    const { services, respondTo } = await deliverNotifications();
    await respondTo(target);
    await renderApp({ services });
    expect(screen).toHavePathname(pathname);
  });
});

test('a tap does not discard an unsaved form', async () => {
  const { respondTo } = await openApp({ initialUrl: '/supplement' });
  enterText('Name', 'Zinc');
  await respondTo('smartWater');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zinc');
});

test('the Add button launches the app, logs and shows Undo', async () => {
  const { services, respondTo } = await deliverNotifications();
  await respondTo('smartWater', true);
  const { store } = await renderApp({ services });
  expect(selectTodaySummary(store.getState()).waterMl).toBe(250);
  await press('Undo');
  expect(selectTodaySummary(store.getState()).waterMl).toBe(0);
});

test.each(['smartWater', 'dose'])('a %s response delivered twice logs once', async (target) => {
  const { respondTo, listLogs } = await openApp();
  await respondTo(target, true);
  await respondTo(target, true);
  expect(listLogs()).toHaveLength(1);
});

test('Take all logs each named supplement as one change', async () => {
  const { respondTo } = await openApp({ supplementNames: ['Iron', 'Zinc'] });
  await respondTo('dose', true);
  expect(screen.getByText('2 doses taken')).toBeOnTheScreen();
});

test('Take all skips a supplement that was taken after the notification', async () => {
  const { store, respondTo } = await openApp({ supplementNames: ['Iron', 'Zinc'] });
  act(() => void logDose(store, store.getState().supplements[0]));
  await respondTo('dose', true);
  expect(screen.getByText('Zinc taken')).toBeOnTheScreen();
});
