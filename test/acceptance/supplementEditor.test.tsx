import { act, screen } from 'expo-router/testing-library';

import { addSupplement } from '@/store/supplementActions';

import { createTestServices } from '../support/createTestRuntime';
import { getButton } from '../support/queries';
import { enterText, pickValue, press, renderApp } from '../support/renderApp';
import { VITAMIN_D } from '../support/storeFixtures';

async function openFilledEditor(options = {}) {
  const app = await renderApp({ initialUrl: '/supplement', ...options });
  enterText('Name', 'Omega-3');
  enterText('Dose', '2');
  return app;
}

function expectSaveBlockedBy(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
}

test.each([
  ['Name', '   ', 'Enter a name of 1 to 40 characters.'],
  ['Name', 'a'.repeat(41), 'Use at most 40 characters.'],
  ['Dose', '0', 'Enter an amount between 0.001 and 100,000 mg.'],
  ['Dose', '100001', 'Enter an amount between 0.001 and 100,000 mg.'],
])('blocks Save when %s is %j', async (label, text, expectedMessage) => {
  await openFilledEditor();
  enterText(label, text);
  expectSaveBlockedBy(expectedMessage);
});

test('blocks a window that ends before it starts', async () => {
  await openFilledEditor();
  await pickValue(/^Until/, '06:00');
  expectSaveBlockedBy('The window must start before it ends.');
});

test('blocks fewer fixed times than doses', async () => {
  await openFilledEditor();
  await press('Increase Doses per day');
  await press('Fixed', 'radio');
  await pickValue('Add time', '08:00');
  expectSaveBlockedBy('Add a time for each of the 2 doses.');
});

test('blocks a duplicate fixed time', async () => {
  await openFilledEditor();
  await press('Fixed', 'radio');
  await pickValue('Add time', '08:00');
  await pickValue('Add time', '08:00');
  expectSaveBlockedBy('Each time can only be used once.');
});

test.each(['14', '481'])('blocks an interval of %s minutes', async (text) => {
  await openFilledEditor();
  await press('Interval', 'radio');
  enterText('Remind me every', text);
  expectSaveBlockedBy('Enter an amount between 15 and 480 min.');
});

test('stops doses per day at 6', async () => {
  await openFilledEditor();
  for (let count = 1; count < 6; count += 1) await press('Increase Doses per day');
  expect(getButton('Increase Doses per day')).toBeDisabled();
});

test('blocks a 51st supplement', async () => {
  const { store } = await renderApp({ initialUrl: '/supplements' });
  act(() => Array.from({ length: 50 }, () => addSupplement(store, VITAMIN_D)));
  await press('New supplement');
  expectSaveBlockedBy(/^You can keep up to 50 supplements/);
});

test('saves fixed times in ascending order', async () => {
  const { store } = await openFilledEditor();
  await press('Fixed', 'radio');
  await pickValue('Add time', '20:00');
  await pickValue('Add time', '08:00');
  await press('Save');
  expect(store.getState().supplements).toMatchObject([
    { reminderMode: 'fixed', fixedTimes: ['08:00', '20:00'] },
  ]);
});

test('reads a dose with the decimal separator of the phone', async () => {
  const services = createTestServices();
  Object.assign(services.deviceSettings, { languageTag: 'de-DE', decimalSeparator: ',' });
  const { store } = await openFilledEditor({ services });
  enterText('Dose', '1.000');
  await press('Save');
  expect(store.getState().supplements).toMatchObject([{ doseAmount: 1000 }]);
});

test('saves an edit', async () => {
  await renderApp({ scenario: 'typical', initialUrl: '/supplements' });
  await press(/^Creatine,/);
  enterText('Dose', '3,5');
  await press('Save');
  expect(getButton(/^Creatine, 3.5 g/)).toBeOnTheScreen();
});
