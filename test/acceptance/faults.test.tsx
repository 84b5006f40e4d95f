import { act, screen } from 'expo-router/testing-library';

import { createTestRuntime, createTestServices } from '../support/createTestRuntime';
import { getButton, getVesselText } from '../support/queries';
import { advanceTimers, press, renderApp } from '../support/renderApp';
import { loadDaySummary } from '../support/storeFixtures';

afterEach(() => jest.restoreAllMocks());

async function logOnFullDisk() {
  const { services } = await renderApp();
  services.fileStore.isDiskFull = true;
  await press('Add 250 ml');
  return services;
}

const readSavedWaterMl = (services) =>
  loadDaySummary(createTestRuntime({ services }).store, '2027-01-14').waterMl;

test('keeps the log on screen and reports a failed save', async () => {
  await logOnFullDisk();
  expect(getVesselText()).toBe('250 of 2,800 ml');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});

test('saves the log by itself once the disk has space', async () => {
  const services = await logOnFullDisk();
  await advanceTimers(20_000);
  services.fileStore.isDiskFull = false;
  await advanceTimers(5000);
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(readSavedWaterMl(services)).toBe(250);
});

test('tells the user about a restored file', async () => {
  const services = createTestServices();
  services.fileStore.files.set('main.json', '{"schemaVer');
  await renderApp({ services });
  expect(screen.getByText('A damaged file was repaired')).toBeOnTheScreen();
});

test('explains a file from a newer version', async () => {
  const services = createTestServices();
  services.fileStore.files.set('main.json', '{"schemaVersion":2}');
  await renderApp({ services });
  expect(screen.getByText('Brimful needs an update')).toBeOnTheScreen();
});

test('opens the data on Retry once it is readable', async () => {
  const services = createTestServices({ scenario: 'typical' });
  services.fileStore.unreadableFileNames.add('2027-01.json');
  await renderApp({ services });
  services.fileStore.unreadableFileNames.clear();
  await press('Retry');
  expect(getVesselText()).toBe('1,400 of 2,800 ml');
});

test('hides the splash screen once the first screen can render', async () => {
  const { services } = await renderApp();
  expect(services.systemUi.isSplashScreenVisible).toBe(false);
});

test('recovers from a render error with the data intact', async () => {
  const { store } = await renderApp();
  await press('Add 250 ml');
  const { formatters } = store.getState();
  jest.spyOn(console, 'error').mockImplementation(() => {});

  act(() => store.setState({ formatters: { ...formatters, formatDay: null } }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  act(() => store.setState({ formatters }));
  await press('Try again');

  expect(getVesselText()).toBe('250 of 2,800 ml');
});

test('opens Today for an unknown link', async () => {
  await renderApp({ initialUrl: '/unknown' });
  expect(getButton('Add 250 ml')).toBeOnTheScreen();
});
