import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addPreset } from '@/store/presetActions';
import { updateProfile } from '@/store/profileActions';
import { selectTodaySummary } from '@/store/selectors';

import { getButton, getVesselText } from '../support/queries';
import { advanceTimers, enterText, pickValue, press, renderApp } from '../support/renderApp';
import { loadDaySummary } from '../support/storeFixtures';

async function openSheet(buttonName, options = {}) {
  const app = await renderApp(options);
  await press(buttonName);
  return app;
}

const getTodayLogs = (store) => selectTodaySummary(store.getState()).logs;

describe('water', () => {
  test('logs any amount and leaves the chips unchanged', async () => {
    await openSheet('Other amount');
    enterText('Amount', '675');
    await press('Save');
    expect(getVesselText()).toBe('675 of 2,800 ml');
    expect(getButton('Add 250 ml')).toBeOnTheScreen();
  });

  test('stores 16.9 oz as 500 ml', async () => {
    const { store } = await openSheet('Other amount');
    act(() => updateProfile(store, { unitVolume: 'oz' }));
    enterText('Amount', '16.9');
    await press('Save');
    expect(getTodayLogs(store)).toMatchObject([{ amountMl: 500 }]);
  });

  test.each([
    ['2001', 'Enter an amount between 1 and 2,000 ml.'],
    ['abc', 'Enter just a number, between 1 and 2,000 ml.'],
    ['2.5', 'Enter a whole number.'],
  ])('blocks Save for %j', async (text, expectedMessage) => {
    await openSheet('Other amount');
    enterText('Amount', text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('states the limit when Save is pressed with no amount', async () => {
    await openSheet('Other amount');
    await press('Save');
    expect(screen.getByText('Enter an amount between 1 and 2,000 ml.')).toBeOnTheScreen();
  });

  test('blocks a future time', async () => {
    await openSheet('Other amount');
    enterText('Amount', '300');
    await pickValue(/^Time/, '14:11');
    expect(screen.getByText('Choose a time that isn’t in the future.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('logs at the selected date and time', async () => {
    const { store } = await openSheet('Other amount');
    enterText('Amount', '500');
    await pickValue(/^Date/, '2027-01-11');
    await pickValue(/^Time/, '21:00');
    await press('Save');
    expect(loadDaySummary(store, '2027-01-11').logs).toMatchObject([
      { loggedAt: '2027-01-11T20:00:00.000Z' },
    ]);
  });

  test('names the day of a back-dated log in the toast', async () => {
    await openSheet('Other amount');
    enterText('Amount', '400');
    await pickValue(/^Date/, '2027-01-13');
    await press('Save');
    expect(screen.getByText('400 ml added · Yesterday')).toBeOnTheScreen();
  });

  test('ignores a step that would reach 0', async () => {
    await openSheet('Other amount');
    await press('Increase Amount');
    await press('Decrease Amount');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  });

  test('logs once for a double tap on Save', async () => {
    const { store } = await openSheet('Other amount');
    enterText('Amount', '300');
    const saveButton = getButton('Save');
    act(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    await advanceTimers();
    expect(getTodayLogs(store)).toHaveLength(1);
  });

  test('keeps the typed amount when closing is cancelled', async () => {
    await openSheet('Other amount');
    enterText('Amount', '300');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
  });

  test('closes without a log on Discard', async () => {
    await openSheet('Other amount');
    enterText('Amount', '300');
    await press('Close');
    await press('Discard');
    expect(getVesselText()).toBe('0 of 2,800 ml');
  });
});

describe('protein', () => {
  test('logs grams with a decimal comma and a trimmed label', async () => {
    const { store } = await openSheet('Protein');
    enterText('Amount', '22,5');
    enterText('Label (optional)', '  Tofu  bowl ');
    await press('Save');
    expect(getTodayLogs(store)).toMatchObject([{ grams: 22.5, label: 'Tofu bowl' }]);
  });

  test('blocks a label of 41 characters', async () => {
    await openSheet('Protein');
    enterText('Label (optional)', 'a'.repeat(41));
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('logs a preset in two taps from Today', async () => {
    await openSheet('Protein', { scenario: 'typical' });
    await press('Log Whey shake, 24 g');
    expect(screen.getByLabelText(/^Protein, 87 of 84 g/)).toBeOnTheScreen();
  });

  test('adds a preset', async () => {
    await openSheet('Protein');
    await press('New preset');
    enterText('Name', 'Eggs');
    enterText('Grams of protein', '19');
    await press('Save');
    expect(getButton('Log Eggs, 19 g')).toBeOnTheScreen();
  });

  test('edits a preset', async () => {
    await openSheet('Protein', { scenario: 'typical' });
    await press('Edit presets');
    await press('Edit Whey shake, 24 g');
    enterText('Grams of protein', '30');
    await press('Save');
    expect(getButton('Edit Whey shake, 30 g')).toBeOnTheScreen();
  });

  test('deletes a preset', async () => {
    const { store } = await openSheet('Protein', { scenario: 'typical' });
    await press('Edit presets');
    await press('Edit Whey shake, 24 g');
    await press('Delete preset');
    await press('Delete');
    expect(store.getState().presets.map(({ label }) => label)).toEqual([
      'Greek yogurt',
      'Chicken breast',
    ]);
  });

  test('blocks a 51st preset', async () => {
    const { store } = await openSheet('Protein');
    act(() => Array.from({ length: 50 }, () => addPreset(store, { label: 'Eggs', grams: 19 })));
    await press('New preset');
    expect(screen.getByText(/^You can keep up to 50 presets/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test.each(['{{amount}}', '$t(common.save)', '<b>$& whey</b>'])(
    'shows the label %j as typed',
    async (label) => {
      const { store } = await openSheet('Protein');
      act(() => addPreset(store, { label, grams: 19 }));
      expect(getButton(`Log ${label}, 19 g`)).toBeOnTheScreen();
    },
  );
});
