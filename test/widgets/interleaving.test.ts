import fc from 'fast-check';
import { Platform } from 'react-native';

import { getDayStart, shiftDay, toDayKey } from '@/domain/days';
import { deleteLog, logWater } from '@/store/logActions';
import { selectTodaySummary } from '@/store/selectors';

import { createPhone, UNDO } from '../support/widgets/createPhone';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'tap',
    'tap',
    'tap',
    'undo',
    'open',
    'crash',
    'midnight',
    'appLog',
    'appDelete',
  ),
  amountMl: fc.constantFrom(250, 500),
  mutationCount: fc.nat(10),
  dayCount: fc.constantFrom(1, 1, 1, 9),
});

/** Runs `steps` against the shipped code, and beside it against a plain list of drinks. */
async function runSteps(steps) {
  // The range includes a month boundary and a daylight-saving change.
  const phone = await createPhone({ now: '2027-03-26T09:00' });
  const { homeScreen, services } = phone;
  const getNow = () => services.clock.getNow();
  const expectedDrinks = [];
  const listToday = () =>
    expectedDrinks.filter(({ loggedAt }) => toDayKey(loggedAt) === toDayKey(getNow()));
  const sumToday = () => listToday().reduce((sum, { amountMl }) => sum + amountMl, 0);
  const addDrink = (amountMl, source) =>
    expectedDrinks.push({ amountMl, source, loggedAt: getNow().toISOString() });

  const actions = {
    async tap({ amountMl }) {
      await homeScreen.press(`Add ${amountMl} ml`);
      addDrink(amountMl, 'widget');
    },
    async undo() {
      if (listToday().at(-1)?.source !== 'widget') return;
      await homeScreen.press(UNDO);
      expectedDrinks.pop();
    },
    async open() {
      const { store } = await phone.openApp();
      expect(selectTodaySummary(store.getState()).waterMl).toBe(sumToday());
      await phone.closeApp();
    },
    /** The process dies during an import: the app's on iOS, a tap's on Android. */
    async crash({ amountMl, mutationCount }) {
      const click = Platform.OS === 'android' && homeScreen.createClick(`Add ${amountMl} ml`);
      services.fileStore.remainingMutationCount = mutationCount;
      await (click ? homeScreen.runTask(click) : phone.openApp());
      phone.killProcess();
      if (!click) return;
      await homeScreen.runTask(click);
      addDrink(amountMl, 'widget');
    },
    async midnight({ dayCount }) {
      services.clock.setNow(getDayStart(shiftDay(toDayKey(getNow()), dayCount)));
      await homeScreen.refresh();
    },
    async appLog({ amountMl }) {
      logWater((await phone.openApp()).store, amountMl);
      addDrink(amountMl, 'app');
      await phone.closeApp();
    },
    async appDelete() {
      const { store } = await phone.openApp();
      const log = selectTodaySummary(store.getState()).waterLogs.at(-1);
      if (log && deleteLog(store, log)) expectedDrinks.pop();
      await phone.closeApp();
    },
  };

  for (const step of [...steps, { type: 'open' }]) {
    services.clock.setNow(new Date(getNow().getTime() + 60_000));
    await actions[step.type](step);
    expect(phone.readTotal()).toBe(sumToday().toLocaleString('en-GB'));
  }
  expect(phone.listSavedDrinks()).toMatchObject(expectedDrinks);
}

test('the widget and the app agree after any mix of taps, undos, imports, crashes and midnights', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270111, numRuns: 25 });
});
