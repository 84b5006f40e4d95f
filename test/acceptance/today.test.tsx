import { act, fireEvent, screen } from 'expo-router/testing-library';

import { updateTodayState } from '@/store/dayStateActions';
import { logWater } from '@/store/logActions';
import { updateProfile } from '@/store/profileActions';

import { swipeVesselUp } from '../support/gestures';
import { getButton, getVesselText } from '../support/queries';
import { advanceTimers, press, renderApp } from '../support/renderApp';

test('check 2: the 250 chip fills the vessel, ticks and can be undone', async () => {
  const { services } = await renderApp();
  expect(getVesselText()).toBe('0 of 2,800 ml');

  await press('Add 250 ml');

  expect(getVesselText()).toBe('250 of 2,800 ml');
  expect(services.haptics.playedEffects).toEqual(['tick']);
  expect(screen.getByText('250 ml added')).toBeOnTheScreen();

  await press('Undo');

  expect(getVesselText()).toBe('0 of 2,800 ml');
});

test('shows the new total before anything is written', async () => {
  const { services } = await renderApp();
  services.fileStore.writtenByteCount = 0;
  fireEvent.press(getButton('Add 250 ml'));
  expect([getVesselText(), services.fileStore.writtenByteCount]).toEqual(['250 of 2,800 ml', 0]);
});

test('stores twenty logs for twenty taps in the same millisecond', async () => {
  const { services, unmount } = await renderApp();
  const button = getButton('Add 150 ml');
  act(() => Array.from({ length: 20 }, () => fireEvent.press(button)));
  unmount();
  await renderApp({ services });
  expect(getVesselText()).toBe('3,000 of 2,800 ml');
});

test.each([
  [4800, true],
  [5000, false],
])('after %d ms the visibility of Undo is %s', async (durationMs, expected) => {
  await renderApp();
  fireEvent.press(getButton('Add 250 ml'));
  await advanceTimers(durationMs);
  expect(screen.queryByRole('button', { name: 'Undo' }) !== null).toBe(expected);
});

test('adds the middle amount on an upward swipe', async () => {
  await renderApp();
  await swipeVesselUp();
  expect(getVesselText()).toBe('250 of 2,800 ml');
});

test('ignores a swipe shorter than the threshold', async () => {
  await renderApp();
  await swipeVesselUp(20);
  expect(getVesselText()).toBe('0 of 2,800 ml');
});

test('plays the success haptic only for the log that reaches the goal', async () => {
  const { services, store } = await renderApp();
  act(() => [2000, 800, 250].forEach((amountMl) => logWater(store, amountMl)));
  expect(services.haptics.playedEffects).toEqual(['tick', 'success', 'tick']);
});

test.each([
  ['2027-01-14T07:30', 'On pace'],
  ['2027-01-14T11:00', '700 ml behind'],
  ['2027-01-14T23:30', 'Time to rest'],
])('at %s with nothing logged the pace reads %j', async (now, expected) => {
  await renderApp({ now });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('rounds a deficit of 250 ml to 8 oz, as the reminder does', async () => {
  const { store } = await renderApp({ now: '2027-01-14T09:00' });
  act(() => updateProfile(store, { unitVolume: 'oz', waterGoalMl: 2000 }));
  expect(screen.getByText(/behind$/)).toHaveTextContent('8 oz behind');
});

test('meets a goal of 64 oz with eight logs of 8 oz', async () => {
  const { store } = await renderApp();
  act(() => updateProfile(store, { unitVolume: 'oz', waterGoalMl: 1892 }));
  for (let count = 0; count < 8; count += 1) await press('Add 8 oz');
  expect(getVesselText()).toBe('64 of 64 oz');
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.getByText('Goal reached')).toBeOnTheScreen();
});

test('logs the next dose in one tap', async () => {
  await renderApp({ scenario: 'typical' });
  await press('Take Omega-3');
  expect(screen.getByLabelText('4 of 5 doses, Next: Magnesium, 21:30')).toBeOnTheScreen();
});

test('offers to add a supplement when there is none', async () => {
  await renderApp();
  await press('Add supplement');
  expect(screen).toHavePathname('/supplement');
});

test('resets the totals and the mute at midnight', async () => {
  const { store } = await renderApp({ scenario: 'typical', now: '2027-01-14T23:58' });
  act(() => updateTodayState(store, { muted: true }));
  expect(getButton('Reminders, muted today')).toBeOnTheScreen();

  await advanceTimers(2 * 60_000);

  expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
  expect(getVesselText()).toBe('0 of 2,800 ml');
  expect(screen.getByLabelText(/^0 of 5 doses/)).toBeOnTheScreen();
  expect(getButton('Reminders')).toBeOnTheScreen();
});

test('shows the new day on resume', async () => {
  const { services } = await renderApp({ scenario: 'typical' });
  act(() => services.lifecycle.setActive(false));
  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  act(() => services.lifecycle.setActive(true));
  await advanceTimers();
  expect(getVesselText()).toBe('0 of 2,800 ml');
});

test('marks the bell when notifications are denied', async () => {
  const { services } = await renderApp();
  services.notifier.permission = 'denied';
  act(() => services.lifecycle.setActive(true));
  await advanceTimers();
  expect(getButton('Reminders, not allowed')).toBeOnTheScreen();
});
