import { fireEvent, screen } from 'expo-router/testing-library';

import { listHeadingLabels, listRowLabels } from '../support/historyQueries';
import { recordUsage } from '../support/recordUsage';
import {
  advanceTimers,
  enterText,
  openTab,
  pickValue,
  press,
  renderApp,
} from '../support/renderApp';

const WATER_ROW = 'Water, 09:00, 500 ml';
const PROTEIN_ROW = 'Eggs, 08:00, 19 g';

function renderHistory(services) {
  return renderApp({ services, initialUrl: '/history' });
}

function recordBreakfast() {
  const usage = recordUsage('2027-01-14T07:00');
  usage.logProtein('2027-01-14T08:00', 19, 'Eggs');
  usage.logWater('2027-01-14T09:00', 500);
  return usage.closeUntil('2027-01-14T15:00');
}

describe('editing', () => {
  test('changes the amount and the total of the day', async () => {
    await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    enterText('Amount', '330');
    await press('Save');
    expect(listRowLabels()).toEqual(['Water, 09:00, 330 ml', PROTEIN_ROW]);
    expect(listHeadingLabels()).toEqual(['Today, 330 ml of water, 19 g of protein']);
  });

  test('changes the label', async () => {
    await renderHistory(recordBreakfast());
    await press(PROTEIN_ROW);
    enterText('Label (optional)', 'Omelette');
    await press('Save');
    expect(listRowLabels()).toEqual([WATER_ROW, 'Omelette, 08:00, 19 g']);
  });

  test('reorders a log whose time changes', async () => {
    await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    await pickValue(/^Time/, '07:30');
    await press('Save');
    expect(listRowLabels()).toEqual([PROTEIN_ROW, 'Water, 07:30, 500 ml']);
  });

  test('applies the limits of a new log', async () => {
    await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    enterText('Amount', '2001');
    await press('Save');
    expect(screen.getByText('Enter an amount between 1 and 2,000 ml.')).toBeOnTheScreen();
  });

  test('keeps exactly one copy of a log moved to another month, after a restart', async () => {
    const { services, unmount } = await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    await pickValue(/^Date/, '2026-11-20');
    await press('Save');
    unmount();

    await renderHistory(services);
    expect(listHeadingLabels()).toEqual([
      'Today, 0 ml of water, 19 g of protein',
      'Fri, 20 Nov 2026, 500 ml of water, 0 g of protein',
    ]);
  });
});

describe('deleting', () => {
  test('removes the row', async () => {
    await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    await press('Delete');
    expect(listRowLabels()).toEqual([PROTEIN_ROW]);
  });

  test('is reverted by Undo', async () => {
    await renderHistory(recordBreakfast());
    await press(WATER_ROW);
    await press('Delete');
    await press('Undo');
    expect(listRowLabels()).toEqual([WATER_ROW, PROTEIN_ROW]);
  });
});

describe('adding', () => {
  async function saveWater(amount: string, time: string) {
    // The name "Water" also matches the text inside a row, so the button is found by its label.
    fireEvent.press(screen.getByLabelText('Water'));
    await advanceTimers();
    enterText('Amount', amount);
    await pickValue(/^Time/, time);
    await press('Save');
  }

  test('500 ml added to Monday 21:00 changes its ring, the score and the streak', async () => {
    const usage = recordUsage('2027-01-11T07:00', { proteinGoalG: 0 });
    usage.logWater('2027-01-11T09:00', 1500);
    await renderHistory(usage.closeUntil('2027-01-12T08:00'));
    await press('Week', 'radio');
    await press('Monday 11 January, 75% complete', 'radio');

    await press('Add to this day');
    await saveWater('500', '21:00');

    expect(screen.getByLabelText('Monday 11 January, 100% complete')).toBeOnTheScreen();
    await openTab('Insights');
    expect(screen.getByLabelText('Score 50 out of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  });

  test('a log before onboarding moves the day of first use', async () => {
    await renderHistory(recordBreakfast());
    await press('Month', 'radio');
    await press(/^Tuesday 5 January/, 'radio');
    await press('Add an entry');
    await saveWater('250', '10:00');
    expect(screen.getByText('Since 5 January')).toBeOnTheScreen();
  });

  test('adds a dose of an active supplement', async () => {
    const usage = recordUsage('2027-01-14T07:00');
    usage.addSupplement();
    await renderHistory(usage.closeUntil('2027-01-14T08:15'));
    await press('Add your first entry');
    await press('Supplement');
    await press('Save');
    expect(listRowLabels()).toEqual(['Vitamin D, 08:15, 1,000 IU']);
  });

  test('offers only water when protein is off and no supplement is active', async () => {
    const usage = recordUsage('2027-01-14T07:00', { proteinGoalG: 0 });
    await renderHistory(usage.closeUntil('2027-01-14T08:15'));
    await press('Add an entry');
    expect(screen.getByRole('button', { name: 'Water' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Protein|Supplement)$/ })).toBeNull();
  });
});
