import { deleteLog, logWater, saveLog } from '@/store/logActions';

import { setTimeZone } from '../support/timeZone';
import { ADD_250, ADD_500, createPhone, MONDAY, UNDO } from '../support/widgets/createPhone';

describe('a tap with the app closed', () => {
  test('updates both sizes at once', async () => {
    const { homeScreen } = await createPhone();
    await homeScreen.press(ADD_250, 'small');
    await homeScreen.press(ADD_500, 'medium');
    expect([homeScreen.view('small').texts[0], homeScreen.view('medium').texts[0]]).toEqual([
      '750',
      '750',
    ]);
  });

  test('on Monday is logged at its own time when the app opens on Wednesday', async () => {
    const phone = await createPhone();
    for (const time of ['09:00', '13:30', '23:59']) {
      phone.setTime(`${MONDAY}T${time}`);
      await phone.homeScreen.press(ADD_250);
      phone.killProcess();
    }
    phone.setTime('2027-01-13T10:00');
    await phone.openApp();
    expect(phone.listSavedDrinks()).toMatchObject([
      { amountMl: 250, source: 'widget', loggedAt: '2027-01-11T08:00:00.000Z' },
      { amountMl: 250, source: 'widget', loggedAt: '2027-01-11T12:30:00.000Z' },
      { amountMl: 250, source: 'widget', loggedAt: '2027-01-11T22:59:00.000Z' },
    ]);
  });

  test('keeps the other logs of its month when the app opens months later', async () => {
    const phone = await createPhone();
    logWater((await phone.openApp()).store, 150);
    await phone.closeApp();
    await phone.homeScreen.press(ADD_250);
    phone.killProcess();
    phone.setTime('2027-05-20T10:00');
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([150, 250]);
  });

  test('ten times in one millisecond gives ten logs', async () => {
    const phone = await createPhone();
    await Promise.all(Array.from({ length: 10 }, () => phone.homeScreen.press(ADD_250)));
    expect(phone.readTotal()).toBe('2,500');
    await phone.openApp();
    expect(phone.listSavedDrinks()).toHaveLength(10);
  });

  test('shows no Undo toast in the app', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    expect((await phone.openApp()).store.getState().lastChange).toBeNull();
  });

  test('whose save fails is saved once there is space', async () => {
    const phone = await createPhone();
    phone.services.fileStore.isDiskFull = true;
    await phone.homeScreen.press(ADD_250);
    await phone.openApp();
    expect(phone.readTotal()).toBe('250');
    phone.services.fileStore.isDiskFull = false;
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([250]);
  });

  test('whose save fails outlives the process', async () => {
    const phone = await createPhone();
    phone.services.fileStore.isDiskFull = true;
    await phone.homeScreen.press(ADD_250);
    phone.killProcess();
    phone.services.fileStore.isDiskFull = false;
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([250]);
  });

  test('is kept while the files are unreadable', async () => {
    const phone = await createPhone();
    phone.services.fileStore.unreadableFileNames.add('main.json');
    await phone.homeScreen.press(ADD_250);
    await phone.openApp();
    phone.services.fileStore.unreadableFileNames.clear();
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([250]);
  });
});

describe('a widget log', () => {
  test('stays deleted after the app deletes it', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    deleteLog((await phone.openApp()).store, phone.listSavedDrinks()[0]);
    await phone.closeApp();
    await phone.openApp();
    expect([phone.readTotal(), phone.listSavedAmounts()]).toEqual(['0', []]);
  });

  test('stays edited after the app edits it', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    saveLog((await phone.openApp()).store, { ...phone.listSavedDrinks()[0], amountMl: 330 });
    await phone.closeApp();
    await phone.openApp();
    expect([phone.readTotal(), phone.listSavedAmounts()]).toEqual(['330', [330]]);
  });

  test('leaves only the ids of the latest import in the main file', async () => {
    const phone = await createPhone();
    for (let index = 0; index < 5; index += 1) {
      await phone.homeScreen.press(ADD_250);
      await phone.openApp();
      await phone.closeApp();
    }
    expect((await phone.openApp()).store.getState().importedWidgetLogIds).toHaveLength(1);
  });

  test('does not return after Delete all data', async () => {
    const phone = await createPhone();
    await phone.openApp();
    await phone.homeScreen.press(ADD_250);
    await phone.getRuntime().deleteAllData();
    expect(phone.homeScreen.view().texts).toEqual(['Open Brimful to set up']);
    expect(await phone.services.widgetStore.readTaps()).toEqual([]);
    await phone.closeApp();
    await phone.openApp();
    expect(phone.listSavedDrinks()).toEqual([]);
  });
});

describe('undo', () => {
  test('removes the latest drink only', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    await phone.homeScreen.press(ADD_500);
    await phone.homeScreen.press('Undo 500 ml of water');
    expect(phone.readTotal()).toBe('250');
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([250]);
  });

  test('removes a drink that the app has already imported', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    await phone.openApp();
    await phone.closeApp();
    await phone.homeScreen.press(UNDO);
    expect(phone.readTotal()).toBe('0');
    await phone.openApp();
    expect(phone.listSavedAmounts()).toEqual([]);
  });

  test('is not offered for a drink logged in the app', async () => {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    logWater((await phone.openApp()).store, 150);
    await phone.closeApp();
    expect(phone.homeScreen.view().buttonLabels).toEqual([ADD_250, ADD_500]);
  });
});

describe('after a day that ended at 2400 ml', () => {
  async function createPhoneAt2400(day = MONDAY) {
    const phone = await createPhone({ now: `${day}T21:00` });
    logWater((await phone.openApp()).store, 1900);
    await phone.closeApp();
    await phone.homeScreen.press(ADD_500);
    phone.killProcess();
    return phone;
  }

  test('the widget returns to 0 by itself', async () => {
    const phone = await createPhoneAt2400();
    phone.setTime('2027-01-12T00:00');
    await phone.homeScreen.refresh();
    expect(phone.readTotal()).toBe('0');
  });

  test.each([
    ['the next day', MONDAY, '2027-01-12T00:01'],
    ['two weeks later', MONDAY, '2027-01-25T09:00'],
    ['on the day that loses an hour', '2027-03-27', '2027-03-28T03:10'],
    ['just after the day that loses an hour', '2027-03-28', '2027-03-29T00:10'],
    ['late on the day that gains an hour', '2027-10-30', '2027-10-31T23:30'],
  ])('+250 shows 250 %s', async (_, day, tapTime) => {
    const phone = await createPhoneAt2400(day);
    phone.setTime(tapTime);
    await phone.homeScreen.press(ADD_250);
    expect(phone.readTotal()).toBe('250');
  });

  test('+250 shows 250 on each of two days beyond the timeline', async () => {
    const phone = await createPhoneAt2400();
    phone.setTime('2027-01-25T09:00');
    await phone.homeScreen.press(ADD_250);
    phone.setTime('2027-01-26T09:00');
    await phone.homeScreen.press(ADD_250);
    expect(phone.readTotal()).toBe('250');
  });

  test.each([
    ['America/Los_Angeles', '2027-01-12T08:00', '250'],
    ['Europe/Helsinki', '2027-01-12T00:30', '250'],
    // Monday 21:00 in Berlin is Tuesday 05:00 in Tokyo, so the app also counts it on Tuesday.
    ['Asia/Tokyo', '2027-01-12T07:00', '2,650'],
  ])('+250 in %s at %s shows %s', async (timeZone, tapTime, expectedTotal) => {
    const phone = await createPhoneAt2400();
    setTimeZone(timeZone);
    phone.setTime(tapTime);
    await phone.homeScreen.press(ADD_250);
    expect(phone.readTotal()).toBe(expectedTotal);
  });
});
