import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse as NativeResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { scheduledNotificationSchema } from '@/domain/scheduledNotification';
import type { NotificationPermission, NotificationResponse, Notifier } from '@/services/notifier';
import type { Unsubscribe } from '@/services/services';

import { createNotificationSetup, getChannelId, LOG_ACTION_ID } from './notificationSetup';

/** A date that has passed when native code reads it is rejected on iOS and dropped on Android. */
const MIN_LEAD_TIME_MS = 5000;
const ANDROID_12_API_LEVEL = 31;

function toPermission(result: NotificationPermissionsStatus): NotificationPermission {
  // Android 13 and later report a permission that was never requested as denied.
  const canRequest = Platform.OS === 'android' && !result.granted && result.canAskAgain;
  return canRequest ? 'undetermined' : result.status;
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function forwardResponse({ notification, actionIdentifier }: NativeResponse): void {
    clearLastNotificationResponse();
    const row = notification.request.content.data?.row;
    if (typeof row !== 'string') return;
    listener({
      notification: scheduledNotificationSchema.parse(JSON.parse(row)),
      isActionPressed: actionIdentifier === LOG_ACTION_ID,
    });
  }

  const subscription = addNotificationResponseReceivedListener(forwardResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) forwardResponse(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotifier(): Notifier {
  const setup = createNotificationSetup();
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  // Without a handler, nothing is shown while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(notification) {
      const { id, title, body, actionTitle, fireAt } = notification;
      await setup.registerChannels();
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          // A string, because the row has null fields and iOS stores `data` as a property list.
          data: { row: JSON.stringify(notification) },
          ...(actionTitle && { categoryIdentifier: await setup.registerCategory(actionTitle) }),
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: Math.max(Date.parse(fireAt), Date.now() + MIN_LEAD_TIME_MS),
          channelId: getChannelId(notification),
        },
      });
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: cancelAllScheduledNotificationsAsync,
    async listPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    dismiss: dismissNotificationAsync,
    dismissAll: dismissAllNotificationsAsync,
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its dialog only once a channel exists.
      await setup.registerChannels();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await requestPermissionsAsync(request));
    },
    subscribeToResponses,
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
