import { act, screen } from 'expo-router/testing-library';

import { logWater } from '@/store/logActions';

import { advanceTimers, openTab, press, renderApp } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };

test('History, its month and Insights load two of the months of ten years', async () => {
  const { store } = await renderApp({ scenario: 'ten-years' });

  await openTab('History');
  await press('Month', 'radio');
  await openTab('Insights');

  expect(screen.getByLabelText('Current streak: 3,652 days')).toBeOnTheScreen();
  // 1 January can have logs in the UTC month of December.
  expect(Object.keys(store.getState().months).sort()).toEqual(['2026-12', '2027-01']);
});

test.each([
  ['History', /^Today, 1,400 ml of water/, /^Today, 1,733 ml of water/],
  ['Insights', /^Water, Thursday: 1,400 ml/, /^Water, Thursday: 1,733 ml/],
])('a hidden %s renders a new log only when it is shown', async (tab, oldLabel, newLabel) => {
  const { store } = await renderApp({ scenario: 'typical' });
  await openTab(tab);
  await openTab('Today');

  act(() => void logWater(store, 333));
  await advanceTimers();
  expect(screen.getByLabelText(oldLabel, HIDDEN)).toBeOnTheScreen();

  await openTab(tab);
  expect(screen.getByLabelText(newLabel)).toBeOnTheScreen();
});
