import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestRuntime';
import { getButton, getVesselText } from '../support/queries';
import { enterText, pickValue, press, renderApp } from '../support/renderApp';

async function openBodyStep(options = {}) {
  const app = await renderApp({ scenario: 'empty', ...options });
  await press('Get started');
  return app;
}

async function continueToGoals() {
  await press('Continue');
  await press('Continue');
}

test('check 1: suggests 2800 ml and 84 g for 70 kg and moderate activity', async () => {
  await openBodyStep();
  enterText('Weight', '70');
  await press('Moderate', 'radio');
  await continueToGoals();
  expect(screen.getByLabelText('Water goal')).toHaveDisplayValue('2800');
  expect(screen.getByLabelText('Protein goal')).toHaveDisplayValue('84');

  await press('Start tracking');

  expect(getVesselText()).toBe('0 of 2,800 ml');
  expect(screen.getByLabelText(/^Protein, 0 of 84 g/)).toBeOnTheScreen();
});

test('saves edited goals', async () => {
  await openBodyStep();
  await continueToGoals();
  enterText('Water goal', '3,200');
  await press('Start tracking');
  expect(getVesselText()).toBe('0 of 3,200 ml');
});

test('saves a goal typed in oz', async () => {
  await openBodyStep();
  await continueToGoals();
  await press('oz', 'radio');
  enterText('Water goal', '64');
  await press('Start tracking');
  expect(getVesselText()).toBe('0 of 64 oz');
});

test('saves the defaults on Skip', async () => {
  const { store } = await renderApp({ scenario: 'empty' });
  await press('Skip');
  expect(store.getState().profile).toMatchObject({
    waterGoalMl: 2000,
    proteinGoalG: 100,
    wakeTime: '07:00',
    sleepTime: '23:00',
    weightKg: null,
  });
});

test('keeps the answers of completed steps on Skip', async () => {
  const { store } = await openBodyStep();
  enterText('Weight', '90');
  await press('Continue');
  await pickValue(/^Wake up/, '05:00');
  await press('Continue');
  await press('Skip');
  expect(store.getState().profile).toMatchObject({
    weightKg: 90,
    wakeTime: '05:00',
    waterGoalMl: 2000,
  });
});

test('keeps an edited goal after going back a step', async () => {
  await openBodyStep();
  await continueToGoals();
  enterText('Protein goal', '120');
  await press('Back');
  await press('Continue');
  expect(screen.getByLabelText('Protein goal')).toHaveDisplayValue('120');
});

test('keeps the volume of a typed goal when the unit is switched and switched back', async () => {
  await openBodyStep();
  await continueToGoals();
  enterText('Water goal', '2500');
  await press('oz', 'radio');
  await press('ml', 'radio');
  expect(screen.getByLabelText('Water goal')).toHaveDisplayValue('2500');
});

test('saves a protein goal of 0 when protein is switched off', async () => {
  const { store } = await openBodyStep();
  await continueToGoals();
  await press('Track protein', 'switch');
  await press('Start tracking');
  expect(store.getState().profile.proteinGoalG).toBe(0);
});

test('requests the notification permission as onboarding ends', async () => {
  const { services } = await openBodyStep();
  const requestPermission = jest.spyOn(services.notifier, 'requestPermission');
  await continueToGoals();
  await press('Start tracking');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('reads back 233 lb after a restart', async () => {
  const { services, unmount } = await openBodyStep();
  enterText('Weight', '233');
  await press('lb', 'radio');
  await continueToGoals();
  await press('Start tracking');
  unmount();

  await renderApp({ services, initialUrl: '/settings/profile' });

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('233');
});

test('converts a weight that was not typed when the unit changes', async () => {
  await openBodyStep();
  await press('lb', 'radio');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
});

test('starts in lb on a phone with US units', async () => {
  const services = createTestServices({ scenario: 'empty' });
  services.deviceSettings.usesUsUnits = true;
  await openBodyStep({ services });
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('blocks a weight over the limit', async () => {
  await openBodyStep();
  enterText('Weight', '351');
  expect(screen.getByText('Enter an amount between 20 and 350 kg.')).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

test('blocks a sleep time equal to the wake time', async () => {
  await openBodyStep();
  await press('Continue');
  await pickValue(/^Bedtime/, '07:00');
  expect(
    screen.getByText('Choose a bedtime that differs from your wake-up time.'),
  ).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});
