import { act, screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestRuntime';
import { formatFireTime, TODAY, TOMORROW } from '../support/reminders/fixtures';
import {
  advanceTimers,
  enterText,
  openTab,
  pickValue,
  press,
  renderApp,
} from '../support/renderApp';

/** Skips onboarding, which saves wake 07:00, sleep 23:00 and a goal of 2000 ml. */
async function startFreshInstall(time, permissionAnswer = 'granted') {
  const services = createTestServices({ now: `${TODAY}T${time}`, scenario: 'empty' });
  services.notifier.permissionAnswer = permissionAnswer;
  const app = await renderApp({ services });
  await press('Skip');

  /** Moves the clock, and lists the notifications that arrive on the way. */
  async function receiveUntil(endTime, day = TODAY) {
    await app.advanceClockTo(`${day}T${endTime}`);
    return services.notifier
      .takeDeliveredNotifications()
      .map((entry) => `${formatFireTime(entry).slice(-5)} ${entry.title}: ${entry.body}`);
  }
  return { ...app, receiveUntil };
}

async function addVitaminDAtEight() {
  await openTab('Supplements');
  await press('Add supplement');
  enterText('Name', 'Vitamin D');
  enterText('Dose', '25');
  await press('Fixed', 'radio');
  await pickValue('Add time', '08:00');
  await press('Save');
}

async function logOtherAmount(amount) {
  await press('Other amount');
  enterText('Amount', amount);
  await press('Save');
}

test('check 6: a fixed reminder arrives at 08:00 when the dose is not taken', async () => {
  const { receiveUntil } = await startFreshInstall('07:30');
  await addVitaminDAtEight();
  expect(await receiveUntil('07:59')).toEqual([]);
  expect(await receiveUntil('08:00')).toEqual(['08:00 Time for Vitamin D: Take 25 mg']);
});

test('check 6: no reminder arrives when the dose was taken beforehand', async () => {
  const { receiveUntil } = await startFreshInstall('07:30');
  await addVitaminDAtEight();
  await press('Take Vitamin D');
  expect(await receiveUntil('08:30')).toEqual([]);
});

test('check 7: with nothing logged, a smart reminder states the deficit', async () => {
  const { receiveUntil } = await startFreshInstall('10:55');
  expect(await receiveUntil('13:00')).toEqual([
    "11:00 Time for water: You're 500 ml behind pace",
    "12:00 Time for water: You're 625 ml behind pace",
    "13:00 Time for water: You're 750 ml behind pace",
  ]);
});

test('check 7: after 800 ml, no reminder follows until the user is behind again', async () => {
  const { receiveUntil } = await startFreshInstall('10:55');
  await receiveUntil('13:05');
  await logOtherAmount('800');
  expect(await receiveUntil('15:30')).toEqual(["15:30 Time for water: You're 263 ml behind pace"]);
});

test('check 7: no reminder follows once the goal is met', async () => {
  const { receiveUntil } = await startFreshInstall('13:05');
  await logOtherAmount('2000');
  expect(await receiveUntil('23:59')).toEqual([]);
});

test('check 8: Mute today silences the day, and reminders resume the next morning', async () => {
  const { receiveUntil } = await startFreshInstall('07:30');
  await addVitaminDAtEight();
  await openTab('Today');
  await press('Reminders');
  await press('Mute today', 'switch');

  expect(await receiveUntil('23:59')).toEqual([]);
  expect(await receiveUntil('09:00', TOMORROW)).toEqual([
    '08:00 Time for Vitamin D: Take 25 mg',
    "09:00 Time for water: You're 250 ml behind pace",
  ]);
  expect(screen.getByRole('switch', { name: 'Mute today' })).not.toBeChecked();
});

test('check 9: with permission denied, Reminders shows a banner that opens settings', async () => {
  const { services } = await startFreshInstall('09:00', 'denied');
  await press('Reminders, not allowed');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await press('Open settings');
  expect(services.notifier.openedSettings).toEqual(['notifications']);
});

test('check 9: with permission denied, logging works', async () => {
  await startFreshInstall('09:00', 'denied');
  await press('Add 250 ml');
  expect(screen.getByText('250 ml added')).toBeOnTheScreen();
});

test('check 9: the banner clears when the user returns having allowed notifications', async () => {
  const { services, receiveUntil } = await startFreshInstall('08:55', 'denied');
  await press('Reminders, not allowed');
  act(() => services.lifecycle.setActive(false));
  services.notifier.permission = 'granted';
  act(() => services.lifecycle.setActive(true));
  await advanceTimers();

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(await receiveUntil('09:00')).toHaveLength(1);
});
