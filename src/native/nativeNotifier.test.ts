import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { initializeI18n } from '@/i18n/initializeI18n';

import { createNativeNotifier } from './nativeNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

const NOTIFICATION = {
  id: 'smartWater-2027-01-14T10:00:00.000Z',
  target: 'smartWater',
  refId: null,
  fireAt: '2027-01-14T10:00:00.000Z',
  title: 'Time for water',
  body: "You're 500 ml behind pace",
  actionTitle: 'Add 250 ml',
  amountMl: 250,
};

/** The situation, the fields that the library's native code returns, and the expected result. */
const PERMISSION_CASES = isAndroid
  ? [
      ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
      ['never requested', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
      ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
      ['granted but disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    ]
  : [
      ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
      ['never requested', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
      ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ];

async function scheduleNotification(fields = {}, notifier = createNativeNotifier()) {
  await notifier.schedule({ ...NOTIFICATION, ...fields });
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-14T09:00:00Z') });
  library.getLastNotificationResponse.mockReturnValue(null);
  initializeI18n();
});

describe('schedule', () => {
  test('passes a one-shot date trigger with the channel of the target', async () => {
    expect(await scheduleNotification()).toEqual({
      identifier: 'smartWater-2027-01-14T10:00:00.000Z',
      content: {
        title: 'Time for water',
        body: "You're 500 ml behind pace",
        sound: true,
        categoryIdentifier: 'Add_250_ml',
        data: { row: expect.any(String) },
      },
      trigger: { type: 'date', date: Date.parse('2027-01-14T10:00:00Z'), channelId: 'water' },
    });
  });

  test('moves a time that is under 5 s away to 5 s from now', async () => {
    const { trigger } = await scheduleNotification({ fireAt: '2027-01-14T09:00:01.000Z' });
    expect(trigger.date).toBe(Date.parse('2027-01-14T09:00:05Z'));
  });

  test('registers a button that opens the app, once per title', async () => {
    const notifier = createNativeNotifier();
    await scheduleNotification({}, notifier);
    await scheduleNotification({ id: 'other' }, notifier);
    expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
      [
        'Add_250_ml',
        [{ identifier: 'log', buttonTitle: 'Add 250 ml', options: { opensAppToForeground: true } }],
      ],
    ]);
  });

  test('passes no category for a notification without a button', async () => {
    const { content } = await scheduleNotification({ actionTitle: null });
    expect(content).not.toHaveProperty('categoryIdentifier');
  });

  test('creates the channels once, and only on Android', async () => {
    const notifier = createNativeNotifier();
    await scheduleNotification({}, notifier);
    await scheduleNotification({}, notifier);
    const importance = Notifications.AndroidImportance.HIGH;
    const channels = [
      ['water', { name: 'Water', importance }],
      ['protein', { name: 'Protein', importance }],
      ['dose', { name: 'Supplements', importance }],
      ['renewal', { name: 'Reminder status', importance }],
    ];
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? channels : []);
  });
});

test.each([
  ['cancel', 'cancelScheduledNotificationAsync', ['id']],
  ['cancelAll', 'cancelAllScheduledNotificationsAsync', []],
  ['dismiss', 'dismissNotificationAsync', ['id']],
  ['dismissAll', 'dismissAllNotificationsAsync', []],
])('%s calls %s', async (method, functionName, parameters) => {
  await createNativeNotifier()[method](...parameters);
  expect(library[functionName].mock.calls).toEqual([parameters]);
});

test('listPendingIds returns the identifiers of the requests', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id' }]);
  expect(await createNativeNotifier().listPendingIds()).toEqual(['id']);
});

test('a notification is shown while the app is in the foreground', async () => {
  createNativeNotifier();
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('permission', () => {
  test.each(PERMISSION_CASES)('getPermission when %s', async (_, result, expected) => {
    library.getPermissionsAsync.mockResolvedValue(result);
    expect(await createNativeNotifier().getPermission()).toBe(expected);
  });

  test.each(PERMISSION_CASES)('requestPermission when %s', async (_, result, expected) => {
    library.requestPermissionsAsync.mockResolvedValue(result);
    expect(await createNativeNotifier().requestPermission()).toBe(expected);
  });

  test('the Android channels exist before the request', async () => {
    library.requestPermissionsAsync.mockImplementation(async () => {
      expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 4 : 0);
      return { status: 'granted' };
    });
    await createNativeNotifier().requestPermission();
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('responses', () => {
  async function createResponse(actionIdentifier) {
    return { actionIdentifier, notification: { request: await scheduleNotification() } };
  }

  test.each([
    ['log', true],
    ['expo.modules.notifications.actions.DEFAULT', false],
  ])('the action %s returns the scheduled row', async (actionIdentifier, isActionPressed) => {
    const listener = jest.fn();
    createNativeNotifier().subscribeToResponses(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(await createResponse(actionIdentifier));
    expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, isActionPressed }]]);
  });

  test('the response that launched the app is passed on and cleared', async () => {
    library.getLastNotificationResponse.mockReturnValue(await createResponse('log'));
    const listener = jest.fn();
    createNativeNotifier().subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('system settings', () => {
  test('openNotificationSettings opens the app’s settings', async () => {
    await createNativeNotifier().openNotificationSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the exact alarm setting opens on Android 12, and not on iOS', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    await createNativeNotifier().openExactAlarmSettings?.();
    const intents = [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']];
    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(isAndroid ? intents : []);
  });

  test('there is no exact alarm setting before Android 12', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    expect(createNativeNotifier().openExactAlarmSettings).toBeNull();
  });
});
