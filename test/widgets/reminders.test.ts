import { updateProfile } from '@/store/profileActions';

import { ADD_250, ADD_500, createPhone, MONDAY, UNDO } from '../support/widgets/createPhone';

/** The goal is 2000 ml from 07:00 to 23:00, and nothing is logged. */
async function createPhoneAt(time: string, profile = {}) {
  const phone = await createPhone();
  updateProfile((await phone.openApp()).store, { waterGoalMl: 2000, ...profile });
  await phone.closeApp();
  phone.setTime(`${MONDAY}T${time}`);

  /** Lists a day's pending reminders as "HH:mm body". */
  function listReminders(day = MONDAY) {
    return phone.services.notifier
      .listPendingNotifications()
      .map(({ fireAt, body }) => `${new Date(fireAt).toLocaleString('sv')} ${body}`)
      .filter((line) => line.startsWith(day))
      .map((line) => line.slice(11, 16) + line.slice(19));
  }
  return { ...phone, listReminders };
}

test('a tap removes the reminders for which the user is no longer behind', async () => {
  const { homeScreen, listReminders } = await createPhoneAt('09:10');
  await homeScreen.press(ADD_500);
  expect(listReminders()[0]).toBe("13:00 You're 250 ml behind pace");
});

test('a tap rewords the later reminders', async () => {
  const { homeScreen, listReminders } = await createPhoneAt('09:10');
  await homeScreen.press(ADD_500);
  expect(listReminders().at(-1)).toBe("22:00 You're 1,375 ml behind pace");
});

test('a reworded deficit is in whole oz', async () => {
  const { homeScreen, listReminders } = await createPhoneAt('20:10', { unitVolume: 'oz' });
  await homeScreen.press('Add 16 oz of water');
  expect(listReminders()[0]).toBe("21:00 You're 43 oz behind pace");
});

test('meeting the goal removes every reminder of that day', async () => {
  const { homeScreen, listReminders } = await createPhoneAt('09:10');
  for (let index = 0; index < 4; index += 1) await homeScreen.press(ADD_500);
  expect(listReminders()).toEqual([]);
});

test("a tap leaves tomorrow's reminders", async () => {
  const { homeScreen, listReminders } = await createPhoneAt('09:10');
  await homeScreen.press(ADD_500);
  expect(listReminders('2027-01-12')[0]).toBe("09:00 You're 250 ml behind pace");
});

test("a tap two days after the last open changes that day's reminders", async () => {
  const { homeScreen, listReminders, setTime } = await createPhoneAt('09:10');
  setTime('2027-01-13T08:00');
  await homeScreen.press(ADD_500);
  expect(listReminders('2027-01-13')[0]).toBe("13:00 You're 250 ml behind pace");
});

test('an undo restores the true deficit', async () => {
  const { homeScreen, listReminders } = await createPhoneAt('20:10');
  await homeScreen.press(ADD_500);
  await homeScreen.press(UNDO);
  expect(listReminders()).toEqual([
    "21:00 You're 1,750 ml behind pace",
    "22:00 You're 1,875 ml behind pace",
  ]);
});

test('reminders that an undone tap removed are back after the next open', async () => {
  const { homeScreen, listReminders, openApp } = await createPhoneAt('09:10');
  await homeScreen.press(ADD_500);
  await homeScreen.press(UNDO);
  await openApp();
  expect(listReminders()[0]).toBe("10:00 You're 375 ml behind pace");
});

test('a tap dismisses the delivered reminder', async () => {
  const { homeScreen, services } = await createPhoneAt('09:10');
  expect(services.notifier.listPresentedNotifications()).toHaveLength(1);
  await homeScreen.press(ADD_250);
  expect(services.notifier.listPresentedNotifications()).toEqual([]);
});
