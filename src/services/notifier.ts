import type { ScheduledNotification } from '@/domain/scheduledNotification';

import type { Unsubscribe } from './services';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationResponse {
  notification: ScheduledNotification;
  /** True for the action button, false for a tap on the notification itself. */
  isActionPressed: boolean;
}

/** Local notifications. */
export interface Notifier {
  /** Replaces the pending notification that has the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Removes a delivered notification, which `cancel` does not. */
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** `listener` first receives the response that launched the app, if there is one. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  /** Null where the system has no such setting, which is everywhere but Android 12 and later. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
