import { act, screen } from 'expo-router/testing-library';

import { updateProfile } from '@/store/profileActions';

import { getButton, getVesselText } from '../support/queries';
import { enterText, openTab, pickValue, press, renderApp } from '../support/renderApp';

const openSettings = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

async function deleteAllData() {
  await press('Delete all data');
  await press('Delete everything');
}

test('check 12: "Delete all data" leads to onboarding and an empty History', async () => {
  await openSettings({ scenario: 'typical' });

  await deleteAllData();
  expect(getButton('Get started')).toBeOnTheScreen();

  await press('Skip');
  await openTab('History');
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('leaves no file and no notification after "Delete all data"', async () => {
  const { services } = await openSettings({ scenario: 'typical' });
  await deleteAllData();
  expect([
    services.fileStore.listFileNames(),
    services.notifier.listPendingNotifications(),
  ]).toEqual([[], []]);
});

test('reports a failed deletion', async () => {
  const { services } = await openSettings({ scenario: 'typical' });
  services.fileStore.remainingMutationCount = 0;
  await deleteAllData();
  expect(screen.getByText('Some data couldn’t be deleted. Please try again.')).toBeOnTheScreen();
});

test('switches the default chips to oz', async () => {
  await openSettings();
  await press('oz', 'radio');
  expect(getButton('Quick add, 8 · 12 · 16')).toBeOnTheScreen();
});

test('shows an edited quick-add amount on Today', async () => {
  await openSettings();
  await press(/^Quick add/);
  enterText('Second amount', '330');
  await press('Save');
  await press('Back');
  expect(getButton('Add 330 ml')).toBeOnTheScreen();
});

test('applies the theme to the system views', async () => {
  const { services } = await openSettings();
  await press('Dark', 'radio');
  expect(services.systemUi.theme).toEqual({ preference: 'dark', backgroundColor: '#11100F' });
});

test('plays no haptic when haptics are off', async () => {
  const { services } = await openSettings();
  await press('Haptics', 'switch');
  await press('Back');
  await press('Add 250 ml');
  expect(services.haptics.playedEffects).toEqual([]);
});

describe('profile', () => {
  async function saveNewWeight() {
    const { store } = await openSettings();
    act(() => updateProfile(store, { proteinGoalG: 176 }));
    await press(/^Profile/);
    enterText('Weight', '80');
    await press('Save');
  }

  test('keeps the goals when the new suggestion is declined', async () => {
    await saveNewWeight();
    await press('Keep my goals');
    expect(getButton('Profile, 80 kg · Moderate')).toBeOnTheScreen();
    expect(getButton('Goals, 2,800 ml · 176 g')).toBeOnTheScreen();
  });

  test('applies the new suggestion when it is accepted', async () => {
    await saveNewWeight();
    await press('Use suggested goals');
    expect(getButton('Goals, 3,150 ml · 96 g')).toBeOnTheScreen();
  });

  test('saves a sleep time after midnight', async () => {
    const { store } = await openSettings();
    await press(/^Profile/);
    await pickValue(/^Bedtime/, '01:30');
    await press('Save');
    expect(store.getState().profile.sleepTime).toBe('01:30');
  });
});

describe('goals', () => {
  const openGoals = () => renderApp({ initialUrl: '/settings/goals' });

  test('shows a new water goal on Today', async () => {
    await openGoals();
    enterText('Water goal', '3 000');
    await press('Save');
    expect(getVesselText()).toBe('0 of 3,000 ml');
  });

  test('hides protein on Today when it is switched off', async () => {
    await openGoals();
    await press('Track protein', 'switch');
    await press('Save');
    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: 'Protein' })).toBeNull();
  });

  test('restores the previous protein goal when protein is switched back on', async () => {
    const { store } = await openSettings();
    act(() => [200, 0].forEach((proteinGoalG) => updateProfile(store, { proteinGoalG })));
    await press(/^Goals/);
    await press('Track protein', 'switch');
    expect(screen.getByLabelText('Protein goal')).toHaveDisplayValue('200');
  });

  test('keeps the volume of a goal that is saved unchanged in oz', async () => {
    const { store } = await openGoals();
    act(() => updateProfile(store, { unitVolume: 'oz' }));
    await press('Save');
    expect(store.getState().profile.waterGoalMl).toBe(2800);
  });

  test('fills in the suggestion', async () => {
    await openGoals();
    enterText('Water goal', '1500');
    await press(/Suggested for 70 kg/);
    expect(screen.getByLabelText('Water goal')).toHaveDisplayValue('2800');
  });

  test.each([
    ['Water goal', '10001', 'Enter an amount between 500 and 10,000 ml.'],
    ['Protein goal', '601', 'Enter an amount between 10 and 600 g.'],
  ])('blocks a %s of %s', async (label, text, expectedMessage) => {
    await openGoals();
    enterText(label, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});
