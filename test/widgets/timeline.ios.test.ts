import { deleteLog, logWater } from '@/store/logActions';
import { saveStore } from '@/store/storageActions';

import { ADD_250, ADD_500, createPhone, MONDAY, UNDO } from '../support/widgets/createPhone';
import { findModifier } from '../support/widgets/IosHomeScreen';

/** The views that DynamicView.swift renders. Any other is blank. */
const SUPPORTED_VIEW =
  /^(Button|(Text|[HVZ]Stack|(Uneven)?(Rounded)?Rectangle|Capsule|Circle|Ellipse|Image|Spacer)View)$/;

describe('the timeline', () => {
  test('has eight local midnights across a daylight-saving change', async () => {
    const { homeScreen } = await createPhone({ now: '2027-03-25T10:00' });
    const times = homeScreen.timeline.map(({ timestamp }) =>
      new Date(timestamp).toTimeString().slice(0, 5),
    );
    expect(times).toEqual(Array(8).fill('00:00'));
  });

  test('holds no tap once it is saved', async () => {
    const { homeScreen, openApp, services } = await createPhone();
    await homeScreen.press(ADD_250);
    await openApp();
    expect(await services.widgetStore.readTaps()).toEqual([]);
  });

  test('is not written from the background', async () => {
    const { openApp, services, readTotal } = await createPhone();
    const { store, widgets } = await openApp();
    services.lifecycle.setActive(false);
    logWater(store, 150);
    await widgets.publish();
    expect(readTotal()).toBe('0');
  });

  test('shows 0 when it is unreadable, until the app rebuilds it', async () => {
    const { homeScreen, openApp, closeApp, services, readTotal } = await createPhone();
    logWater((await openApp()).store, 150);
    await closeApp();
    homeScreen.timeline = [];
    jest.spyOn(services.widgetStore, 'readTaps').mockRejectedValue(new Error('unreadable'));
    expect(homeScreen.view().texts).toEqual(['0']);
    await openApp();
    expect(readTotal()).toBe('150');
  });

  test('yields its valid taps when another is malformed', async () => {
    const { homeScreen, openApp, listSavedAmounts } = await createPhone();
    await homeScreen.press(ADD_250);
    homeScreen.timeline[3].props.taps = [{ action: 'add', id: 'x', amountMl: -5 }, 'text'];
    await openApp();
    expect(listSavedAmounts()).toEqual([250]);
  });
});

describe('an import', () => {
  test.each(['importLogs', 'publish'])('by %s keeps a tap made while it saves', async (method) => {
    const { homeScreen, getRuntime, openApp, services, listSavedAmounts } = await createPhone();
    await homeScreen.press(ADD_250);
    services.lifecycle.setActive(true);
    getRuntime().refreshStore();
    const writeFile = services.fileStore.writeFile.bind(services.fileStore);
    jest.spyOn(services.fileStore, 'writeFile').mockImplementationOnce((name, content) => {
      void homeScreen.press(ADD_500);
      writeFile(name, content);
    });
    await getRuntime().widgets[method]();
    await openApp();
    expect(listSavedAmounts()).toEqual([250, 500]);
  });

  test('whose save fails keeps the tap for the next process', async () => {
    const { homeScreen, openApp, killProcess, services, listSavedAmounts } = await createPhone();
    await homeScreen.press(ADD_250);
    services.fileStore.isDiskFull = true;
    await openApp();
    killProcess();
    services.fileStore.isDiskFull = false;
    await openApp();
    expect(listSavedAmounts()).toEqual([250]);
  });

  test.each(Array.from({ length: 12 }, (_, index) => index))(
    'that crashes after %i file operations gives each log once',
    async (mutationCount) => {
      const phone = await createPhone({ now: '2027-01-31T20:00' });
      await phone.homeScreen.press(ADD_250);
      phone.setTime('2027-02-01T09:00');
      await phone.homeScreen.press(ADD_500);
      phone.services.fileStore.remainingMutationCount = mutationCount;
      await phone.openApp();
      phone.killProcess();
      await phone.openApp();
      expect(phone.listSavedAmounts()).toEqual([250, 500]);
    },
  );
});

describe('after a crash between the save and the rewrite', () => {
  async function createCrashedPhone() {
    const phone = await createPhone();
    await phone.homeScreen.press(ADD_250);
    const runtime = phone.getRuntime();
    runtime.refreshStore();
    await runtime.widgets.importLogs();
    phone.killProcess();
    return { ...phone, store: runtime.store };
  }

  test('the log is counted once', async () => {
    const { openApp, readTotal, listSavedAmounts } = await createCrashedPhone();
    await openApp();
    expect([readTotal(), listSavedAmounts()]).toEqual(['250', [250]]);
  });

  test('a deleted log does not return', async () => {
    const { store, openApp, listSavedDrinks } = await createCrashedPhone();
    deleteLog(store, listSavedDrinks()[0]);
    saveStore(store);
    await openApp();
    expect(listSavedDrinks()).toEqual([]);
  });

  test('an undo on the widget removes the saved log', async () => {
    const { homeScreen, openApp, listSavedDrinks } = await createCrashedPhone();
    await homeScreen.press(UNDO);
    await openApp();
    expect(listSavedDrinks()).toEqual([]);
  });
});

describe('the layout', () => {
  test('ignores a second tap on the same Undo button', async () => {
    const { homeScreen, readTotal } = await createPhone();
    await homeScreen.press(ADD_250);
    await homeScreen.press(ADD_500);
    const { target } = homeScreen.render().find(({ type }) => type === 'Button').props;
    await homeScreen.pressTarget(target);
    await homeScreen.pressTarget(target);
    expect(readTotal()).toBe('250');
  });

  test("shows 0 in tomorrow's entry, which WidgetKit draws today", async () => {
    const { homeScreen, openApp, closeApp } = await createPhone({ now: `${MONDAY}T20:00` });
    logWater((await openApp()).store, 150);
    await closeApp();
    const nodes = homeScreen.render('small', { timestamp: homeScreen.timeline[1].timestamp });
    expect(nodes.find(({ props }) => props.text).props.text).toBe('0');
  });

  test.each(['small', 'medium'] as const)(
    'uses only supported views in the %s size',
    async (size) => {
      const { homeScreen } = await createPhone();
      for (let index = 0; index < 6; index += 1) await homeScreen.press(ADD_500);
      expect(homeScreen.render(size).filter(({ type }) => !SUPPORTED_VIEW.test(type))).toHaveLength(
        0,
      );
    },
  );

  test.each([
    [{ colorScheme: 'light' }, '#FFFFFF'],
    [{ colorScheme: 'dark' }, '#1D1C1A'],
    [{ widgetRenderingMode: 'accented' }, '#00000000'],
  ])('in the environment %j has the background %s', async (environment, color) => {
    const { homeScreen } = await createPhone();
    const [root] = homeScreen.render('small', environment);
    expect(findModifier(root, 'containerBackground').style.color).toBe(color);
  });

  test('paints its own background on iOS 16', async () => {
    const { homeScreen } = await createPhone();
    const [root] = homeScreen.render('small', { widgetContentMargins: undefined });
    expect(findModifier(root, 'background').style.color).toBe('#FFFFFF');
  });
});
