import { logWater } from '@/store/logActions';
import { updateProfile } from '@/store/profileActions';

import { ADD_250, ADD_500, createPhone, MONDAY } from '../support/widgets/createPhone';

/** Android adds the weekday to some lines, so a line is compared by its start or its end. */
const expectLine = (text: string) => expect.stringContaining(text);

async function createPhoneWithLogs(amountsMl: number[], profile = {}, deviceSettings = {}) {
  const phone = await createPhone({ now: `${MONDAY}T14:10` });
  Object.assign(phone.services.deviceSettings, deviceSettings);
  const { store } = await phone.openApp();
  updateProfile(store, profile);
  amountsMl.forEach((amountMl) => logWater(store, amountMl));
  await phone.closeApp();
  return phone;
}

test.each(['small', 'medium'] as const)(
  'before onboarding the %s widget has no buttons',
  async (size) => {
    const { homeScreen } = await createPhone({ scenario: 'empty' });
    expect(homeScreen.view(size)).toMatchObject({
      texts: ['Open Brimful to set up'],
      buttonLabels: [],
    });
  },
);

test('an empty day says so', async () => {
  const { homeScreen } = await createPhoneWithLogs([]);
  expect(homeScreen.view().texts).toEqual([
    '0',
    'of 2,800 ml · 0%',
    expectLine('No drinks yet today'),
    '+250 ml',
    '+500 ml',
  ]);
});

test('the medium widget shows the total, the goal and the last drink', async () => {
  const { homeScreen } = await createPhoneWithLogs([1400, 250]);
  expect(homeScreen.view().texts).toEqual([
    '1,650',
    'of 2,800 ml · 59%',
    expectLine('Last drink 14:10'),
    '+250 ml',
    '+500 ml',
  ]);
});

test('the small widget shows the total, the goal and the percentage', async () => {
  const { homeScreen } = await createPhoneWithLogs([1400, 250]);
  expect(homeScreen.view('small').texts).toEqual([
    '1,650',
    'of 2,800 ml',
    expectLine('59%'),
    '+250',
    '+500',
  ]);
});

test.each([
  [[2000, 795], 'of 2,800 ml · 99%'],
  [[2000, 800], 'of 2,800 ml · 100%'],
  [[2000, 900], 'of 2,800 ml · 104%'],
])('logs of %j read "%s"', async (amountsMl, expectedLine) => {
  const { homeScreen } = await createPhoneWithLogs(amountsMl);
  expect(homeScreen.view().texts[1]).toBe(expectedLine);
});

test('a five-digit total is grouped', async () => {
  const { readTotal } = await createPhoneWithLogs(Array(6).fill(2000));
  expect(readTotal()).toBe('12,000');
});

test('four taps of 16 oz meet a goal of 64 oz', async () => {
  const { homeScreen } = await createPhoneWithLogs([], { unitVolume: 'oz', waterGoalMl: 1892 });
  for (let index = 0; index < 4; index += 1) await homeScreen.press('Add 16 oz of water');
  expect(homeScreen.view().texts.slice(0, 2)).toEqual(['64', 'of 64 oz · 100%']);
});

test("numbers follow the phone's locale", async () => {
  const { readTotal } = await createPhoneWithLogs([1650], {}, { languageTag: 'de-DE' });
  expect(readTotal()).toBe('1.650');
});

test("the time follows the phone's 12-hour setting", async () => {
  const { homeScreen } = await createPhoneWithLogs(
    [250],
    {},
    { languageTag: 'en-US', uses24HourClock: false },
  );
  expect(homeScreen.view().texts[2]).toMatch(/Last drink 2:10\sPM$/);
});

test('the buttons are the middle and the last quick-add amount', async () => {
  const { homeScreen } = await createPhoneWithLogs([], { quickAddMl: [100, 330, 750] });
  expect(homeScreen.view().buttonLabels).toEqual(['Add 330 ml of water', 'Add 750 ml of water']);
});

test('only the medium widget has Undo', async () => {
  const { homeScreen } = await createPhoneWithLogs([]);
  await homeScreen.press(ADD_250);
  expect(homeScreen.view('small').buttonLabels).toEqual([ADD_250, ADD_500]);
  expect(homeScreen.view('medium').buttonLabels).toEqual([
    'Undo 250 ml of water',
    ADD_250,
    ADD_500,
  ]);
});

test.each([
  [[1650], 'Water today: 1,650 of 2,800 ml, 59%'],
  [[2000, 900], 'Water today: 2,900 of 2,800 ml, goal reached'],
])('a screen reader reads logs of %j as "%s"', async (amountsMl, expectedLabel) => {
  const { homeScreen } = await createPhoneWithLogs(amountsMl);
  expect(homeScreen.view('small').labels).toEqual([expectLine(expectedLabel)]);
});

test('a tap outside the buttons opens Today', async () => {
  const { homeScreen } = await createPhone();
  expect(homeScreen.view().url).toBe('brimful:///');
});
