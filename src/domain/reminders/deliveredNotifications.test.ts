import { addLogs, createDoseLog, createProteinLog, logDose, logWater } from '@/store/logActions';
import { setMutedToday, updateReminderSetting } from '@/store/reminderActions';
import { deleteSupplement } from '@/store/supplementActions';

import {
  addFixedSupplement,
  createReminderFixture,
  TOMORROW,
} from '../../../test/support/reminders/fixtures';

/** At 08:10, one water, one protein and one dose notification have been delivered. */
async function deliverNotifications() {
  const fixture = createReminderFixture({ water: { mode: 'fixed', fixedTimes: ['07:30'] } });
  const { store, runtime, notifier } = fixture;
  updateReminderSetting(store, 'protein', { mode: 'fixed', fixedTimes: ['07:45'] });
  const iron = addFixedSupplement(store, 'Iron', ['08:00', '20:00']);
  const zinc = addFixedSupplement(store, 'Zinc', ['08:00']);
  await fixture.advanceTo('08:10');

  async function listPresentedTargets() {
    await runtime.reminders.replan();
    return notifier.listPresentedNotifications().map(({ target }) => target);
  }
  return { ...fixture, iron, zinc, listPresentedTargets };
}

test('a water log dismisses only the water notification', async () => {
  const { store, listPresentedTargets } = await deliverNotifications();
  logWater(store, 250);
  expect(await listPresentedTargets()).toEqual(['protein', 'dose']);
});

test('a protein log dismisses only the protein notification', async () => {
  const { store, listPresentedTargets } = await deliverNotifications();
  addLogs(store, [createProteinLog(store, { grams: 20, label: null })]);
  expect(await listPresentedTargets()).toEqual(['water', 'dose']);
});

test('a shared notification stays while one of its supplements is not taken', async () => {
  const { store, zinc, listPresentedTargets } = await deliverNotifications();
  logDose(store, zinc);
  expect(await listPresentedTargets()).toEqual(['water', 'protein', 'dose']);
});

test('a back-dated dose dismisses its notification', async () => {
  const { store, iron, zinc, listPresentedTargets } = await deliverNotifications();
  logDose(store, zinc);
  addLogs(store, [createDoseLog(store, iron, '2027-01-14T06:50:00.000Z')]);
  expect(await listPresentedTargets()).toEqual(['water', 'protein']);
});

test('deleting its supplements dismisses a notification', async () => {
  const { store, iron, zinc, listPresentedTargets } = await deliverNotifications();
  [iron, zinc].forEach(({ id }) => deleteSupplement(store, id));
  expect(await listPresentedTargets()).toEqual(['water', 'protein']);
});

test('muting dismisses every notification', async () => {
  const { store, listPresentedTargets } = await deliverNotifications();
  setMutedToday(store, true);
  expect(await listPresentedTargets()).toEqual([]);
});

test('a new day dismisses the notifications of earlier days', async () => {
  const { advanceTo, listPresentedTargets } = await deliverNotifications();
  await advanceTo(`${TOMORROW}T07:35`);
  expect(await listPresentedTargets()).toEqual(['water']);
});

test('the rows of earlier days are pruned', async () => {
  const { store, advanceTo, listPending } = await deliverNotifications();
  await advanceTo(`${TOMORROW}T06:00`);
  await listPending();
  expect(store.getState().scheduledNotifications).toHaveLength(64);
});

test('a log also cancels an alarm that is late', async () => {
  const { store, notifier, listPending } = await deliverNotifications();
  const cancel = jest.spyOn(notifier, 'cancel');
  logWater(store, 250);
  await listPending();
  expect(cancel).toHaveBeenCalledWith('water-2027-01-14T06:30:00.000Z');
});
