import { logDose, undoLastChange } from '@/store/logActions';
import { deleteSupplement, updateSupplement } from '@/store/supplementActions';

import {
  addFixedSupplement,
  addIntervalSupplement,
  createReminderFixture,
  formatFireTime,
  TODAY,
} from '../../../test/support/reminders/fixtures';

function createFixture(now = '06:00') {
  return createReminderFixture({ now, water: { mode: 'off' } });
}

test('a reminder names the supplement and its dose', async () => {
  const { store, listPending } = createFixture();
  addFixedSupplement(store, 'Vitamin D', ['08:00']);
  expect(await listPending(TODAY)).toMatchObject([
    { title: 'Time for Vitamin D', body: 'Take 1,000 IU', actionTitle: 'Take' },
  ]);
});

test.each(['{{count}}', '{{name}}', '$t(common.water)', '<b>A & B</b>', '$& $1 %s'])(
  'the name %s stays text',
  async (name) => {
    const { store, listPending } = createFixture();
    addFixedSupplement(store, name, ['08:00']);
    expect((await listPending())[0].title).toBe(`Time for ${name}`);
  },
);

test('a supplement whose mode is off has no reminder', async () => {
  const { store, listPending } = createFixture();
  addFixedSupplement(store, 'Vitamin D', ['08:00'], { reminderMode: 'off' });
  expect(await listPending()).toEqual([]);
});

test('both ends of an interval window fire', async () => {
  const { store, listPendingTimes } = createFixture();
  addIntervalSupplement(store, 'Creatine', ['08:00', '12:00'], 120);
  expect(await listPendingTimes()).toEqual(['08:00', '10:00', '12:00']);
});

test('interval reminders stop once every dose is taken', async () => {
  const { store, listPendingTimes } = createFixture('08:30');
  logDose(store, addIntervalSupplement(store, 'Creatine', ['08:00', '12:00'], 120));
  expect(await listPendingTimes()).toEqual([]);
});

test('one dose at 07:55 skips 08:00 and keeps 20:00', async () => {
  const { store, listPendingTimes } = createFixture('07:55');
  logDose(store, addFixedSupplement(store, 'Omega-3', ['08:00', '20:00']));
  expect(await listPendingTimes()).toEqual(['20:00']);
});

test('Undo at 07:57 restores 08:00', async () => {
  const { store, advanceTo, listPendingTimes } = createFixture('07:55');
  logDose(store, addFixedSupplement(store, 'Omega-3', ['08:00', '20:00']));
  await advanceTo('07:57');
  undoLastChange(store);
  expect(await listPendingTimes()).toEqual(['08:00', '20:00']);
});

test('fixed times beyond the doses per day are skipped once every dose is taken', async () => {
  const { store, listPendingTimes } = createFixture();
  logDose(store, addFixedSupplement(store, 'Iron', ['08:00', '12:00'], { dosesPerDay: 1 }));
  expect(await listPendingTimes()).toEqual([]);
});

test('a dose at 07:30 leaves tomorrow’s 08:00 as the next reminder', async () => {
  const { store, listPending } = createFixture('07:30');
  logDose(store, addFixedSupplement(store, 'Vitamin D', ['08:00']));
  expect(formatFireTime((await listPending())[0])).toBe('2027-01-15 08:00');
});

test('supplements due in the same minute share a reminder that omits the taken one', async () => {
  const { store, listPending } = createFixture();
  addFixedSupplement(store, 'Vitamin D', ['08:00']);
  logDose(store, addFixedSupplement(store, 'Iron', ['08:00']));
  addFixedSupplement(store, 'Zinc', ['08:00']);
  expect(await listPending(TODAY)).toMatchObject([
    { title: 'Time for 2 supplements', body: 'Vitamin D, Zinc', actionTitle: 'Take all' },
  ]);
});

test('a time that daylight saving skips joins the reminder that it moves to', async () => {
  const { store, listPending } = createFixture('2027-03-28T00:00');
  addFixedSupplement(store, 'Iron', ['02:30']);
  addFixedSupplement(store, 'Zinc', ['03:30']);
  expect(await listPending('2027-03-28')).toMatchObject([{ body: 'Iron, Zinc' }]);
});

test('changing 16:00 to 17:50 leaves only 17:50 pending', async () => {
  const { store, advanceTo, listPendingTimes } = createFixture();
  const { id } = addFixedSupplement(store, 'Zinc', ['16:00']);
  await advanceTo('06:05');
  updateSupplement(store, id, { fixedTimes: ['17:50'] });
  expect(await listPendingTimes()).toEqual(['17:50']);
});

test('deleting a supplement leaves no entry', async () => {
  const { store, advanceTo, listPending } = createFixture();
  const { id } = addFixedSupplement(store, 'Zinc', ['16:00']);
  await advanceTo('06:05');
  deleteSupplement(store, id);
  expect(await listPending()).toEqual([]);
});
