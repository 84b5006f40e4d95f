export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
