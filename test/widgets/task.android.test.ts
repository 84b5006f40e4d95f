import { createAppRuntime } from '@/services/appRuntime';

import { ADD_250, createPhone, MONDAY, UNDO } from '../support/widgets/createPhone';

test('a tap is on disk when its task ends', async () => {
  const { homeScreen, listSavedDrinks } = await createPhone();
  await homeScreen.press(ADD_250);
  expect(listSavedDrinks()).toMatchObject([{ amountMl: 250, source: 'widget' }]);
});

test('the replanned reminders are on disk when the task ends', async () => {
  const { homeScreen, services } = await createPhone();
  await homeScreen.press(ADD_250);
  const nextRuntime = createAppRuntime(services);
  nextRuntime.refreshStore();
  expect(nextRuntime.store.getState().scheduledNotifications).toEqual(
    services.notifier.listPendingNotifications(),
  );
});

test('ten taps, the first two at once on a cold start, give ten logs', async () => {
  const { homeScreen, listSavedDrinks } = await createPhone();
  await Promise.all([homeScreen.press(ADD_250, 'small'), homeScreen.press(ADD_250, 'medium')]);
  for (let index = 0; index < 8; index += 1) await homeScreen.press(ADD_250);
  expect(listSavedDrinks()).toHaveLength(10);
});

test('a tap while the app starts is kept', async () => {
  const { homeScreen, openApp, listSavedAmounts } = await createPhone();
  await Promise.all([openApp(), homeScreen.press(ADD_250)]);
  expect(listSavedAmounts()).toEqual([250]);
});

test('a delayed task logs the time of the tap', async () => {
  const { homeScreen, setTime, listSavedDrinks } = await createPhone({ now: `${MONDAY}T23:59` });
  const click = homeScreen.createClick(ADD_250);
  setTime('2027-01-12T00:05');
  await homeScreen.runTask(click);
  expect(listSavedDrinks()[0].loggedAt).toBe('2027-01-11T22:59:00.000Z');
});

test.each(Array.from({ length: 16 }, (_, index) => index))(
  'a task that is repeated after a crash at file operation %i logs once',
  async (mutationCount) => {
    const { homeScreen, services, killProcess, listSavedAmounts } = await createPhone();
    const click = homeScreen.createClick(ADD_250);
    services.fileStore.remainingMutationCount = mutationCount;
    await homeScreen.runTask(click);
    killProcess();
    await homeScreen.runTask(click);
    expect(listSavedAmounts()).toEqual([250]);
  },
);

test('a second tap on the same Undo button removes nothing more', async () => {
  const { homeScreen, listSavedAmounts } = await createPhone();
  await homeScreen.press(ADD_250);
  await homeScreen.press(ADD_250);
  const clicks = [homeScreen.createClick(UNDO), homeScreen.createClick(UNDO)];
  for (const click of clicks) await homeScreen.runTask(click);
  expect(listSavedAmounts()).toEqual([250]);
});

test('a failed save is shown on the widget', async () => {
  const { homeScreen, services } = await createPhone();
  services.fileStore.isDiskFull = true;
  await homeScreen.press(ADD_250);
  expect(homeScreen.view().texts).toContain('Not saved yet');
});

test('the next update retries a failed save', async () => {
  const { homeScreen, services, listSavedAmounts } = await createPhone();
  services.fileStore.isDiskFull = true;
  await homeScreen.press(ADD_250);
  services.fileStore.isDiskFull = false;
  await homeScreen.refresh();
  expect(listSavedAmounts()).toEqual([250]);
});

test('a saved tap leaves no tap file', async () => {
  const { homeScreen } = await createPhone();
  await homeScreen.press(ADD_250);
  expect(homeScreen.tapFiles.listFileNames()).toEqual([]);
});

test('a tap is logged when its tap file cannot be created', async () => {
  const { homeScreen, listSavedAmounts } = await createPhone();
  jest.spyOn(homeScreen.tapFiles, 'writeFile').mockImplementation(() => {
    throw new Error('no inode left');
  });
  await homeScreen.press(ADD_250);
  expect(listSavedAmounts()).toEqual([250]);
});

test('unreadable files show 0 without buttons', async () => {
  const { homeScreen, services } = await createPhone();
  services.fileStore.unreadableFileNames.add('main.json');
  await homeScreen.refresh();
  expect(homeScreen.view()).toMatchObject({
    texts: ['0', 'Open Brimful to refresh'],
    buttonLabels: [],
  });
});

test('a tap on a picture that outlived the data logs nothing', async () => {
  const { homeScreen, services } = await createPhone();
  services.fileStore.files.clear();
  await homeScreen.press(ADD_250);
  expect([homeScreen.view().texts, services.fileStore.files.size]).toEqual([
    ['Open Brimful to set up'],
    0,
  ]);
});

test('a click with an invalid amount logs nothing', async () => {
  const { homeScreen, listSavedDrinks } = await createPhone();
  await homeScreen.runTask({
    ...homeScreen.createClick(ADD_250),
    clickActionData: '{"amountMl":0}',
  });
  expect(listSavedDrinks()).toEqual([]);
});

test.each([
  ['WIDGET_ADDED', 340, '+250 ml'],
  ['WIDGET_RESIZED', 160, '+250'],
  ['WIDGET_ADDED', 0, '+250'],
])('%s at %i dp draws the button "%s"', async (widgetAction, width, title) => {
  const { homeScreen } = await createPhone();
  homeScreen.pictures.clear();
  await homeScreen.runTask({ widgetAction, width });
  expect(homeScreen.view().texts).toContain(title);
});

test('the picture names its weekday', async () => {
  const { homeScreen } = await createPhone();
  expect(homeScreen.view('small').texts).toContain('0% · Mon');
});

test('the picture has a dark version', async () => {
  const { homeScreen } = await createPhone();
  expect(homeScreen.render('medium', 'dark')[0].props.backgroundColor).toBe('#1D1C1A');
});

test('a tap reads and writes at most 1.2 times the bytes with ten years as with one month', async () => {
  async function countTapBytes(scenario) {
    const { homeScreen, services } = await createPhone({ scenario, now: '2027-01-28T14:10' });
    Object.assign(services.fileStore, { readByteCount: 0, writtenByteCount: 0 });
    await homeScreen.press(ADD_250);
    return services.fileStore;
  }
  const oneMonth = await countTapBytes('one-month');
  const tenYears = await countTapBytes('ten-years');
  expect(tenYears.readByteCount / oneMonth.readByteCount).toBeLessThanOrEqual(1.2);
  expect(tenYears.writtenByteCount / oneMonth.writtenByteCount).toBeLessThanOrEqual(1.2);
});
