import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSupplement } from '@/store/supplementActions';

import { swipeSupplement } from '../support/gestures';
import { getButton } from '../support/queries';
import { enterText, openTab, press, renderApp } from '../support/renderApp';
import { VITAMIN_D } from '../support/storeFixtures';

async function renderVitaminD() {
  const app = await renderApp({ initialUrl: '/supplements' });
  act(() => void addSupplement(app.store, VITAMIN_D));
  return app;
}

test('check 3: a new supplement appears in the list as 0/1', async () => {
  await renderApp();
  await openTab('Supplements');
  expect(screen.getByText('No supplements yet')).toBeOnTheScreen();

  await press('Add supplement');
  enterText('Name', 'Vitamin D');
  enterText('Dose', '1000');
  await press(/^Unit/);
  await press('IU', 'radio');
  await press('Save');

  expect(getButton('Vitamin D, 1,000 IU · 07:00–23:00, 0 of 1 taken')).toHaveTextContent(/0\/1/);
});

test('check 4: a right swipe logs a dose in History and a left swipe removes it', async () => {
  await renderVitaminD();

  await swipeSupplement('Vitamin D', 'right');
  expect(screen.getByText('1/1')).toBeOnTheScreen();
  await openTab('History');
  expect(getButton(/^Vitamin D, 14:10/)).toHaveTextContent(/1,000 IU/);

  await openTab('Supplements');
  await swipeSupplement('Vitamin D', 'left');
  expect(screen.getByText('0/1')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('check 5: cancelling "Extra dose?" leaves 1/1', async () => {
  await renderVitaminD();
  await swipeSupplement('Vitamin D', 'right');

  await swipeSupplement('Vitamin D', 'right');
  expect(screen.getByText('Extra dose?')).toBeOnTheScreen();
  await press('Cancel');

  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('logs a confirmed extra dose', async () => {
  await renderVitaminD();
  await press('Take Vitamin D');
  await press('Take Vitamin D');
  await press('Log extra dose');
  expect(screen.getByText('2/1')).toBeOnTheScreen();
});

test('plays only a light haptic for a left swipe with no dose taken', async () => {
  const { services } = await renderVitaminD();
  await swipeSupplement('Vitamin D', 'left');
  expect(services.haptics.playedEffects).toEqual(['light']);
});

test('ignores a swipe shorter than the threshold', async () => {
  await renderVitaminD();
  await swipeSupplement('Vitamin D', 'right', 40);
  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

test('takes a dose through the accessibility action', async () => {
  await renderVitaminD();
  fireEvent(getButton(/^Vitamin D,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'take' },
  });
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('keeps the doses of a deleted supplement in History', async () => {
  await renderVitaminD();
  await press('Take Vitamin D');
  await press(/^Vitamin D,/);
  await press('Delete supplement');
  await press('Delete');
  expect(screen.getByText('No supplements yet')).toBeOnTheScreen();

  await openTab('History');

  expect(getButton(/^Vitamin D, 14:10/)).toHaveTextContent(/1,000 IU/);
});
