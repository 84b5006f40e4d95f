import type { ScheduledNotification } from '@/domain/scheduledNotification';
import type { NotificationPermission, NotificationResponse, Notifier } from '@/services/notifier';
import type { Clock, Unsubscribe } from '@/services/services';

/** Keeps notifications in memory, and delivers each when the fake clock passes its time. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers in the system's permission dialog. */
  permissionAnswer: NotificationPermission = 'granted';
  /** `schedule` rejects a new entry while this many are pending. */
  capacity = 64;
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];

  private readonly pending = new Map<string, ScheduledNotification>();
  private readonly presented = new Map<string, ScheduledNotification>();
  private readonly delivered: ScheduledNotification[] = [];
  private readonly listeners = new Set<(response: NotificationResponse) => void>();
  private launchResponse: NotificationResponse | null = null;

  constructor(private readonly clock: Clock) {}

  /** Nearest first. */
  listPendingNotifications(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return this.sortPendingNotifications();
  }

  /** Lists the delivered notifications that have not been dismissed. */
  listPresentedNotifications(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return [...this.presented.values()];
  }

  /** Returns the notifications that have come due since the previous call, oldest first. */
  takeDeliveredNotifications(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return this.delivered.splice(0);
  }

  /** Taps a notification or its button. Without a subscriber, the response launches the app. */
  sendResponse(response: NotificationResponse): void {
    if (this.listeners.size === 0) this.launchResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.deliverDueNotifications();
    if (this.permission !== 'granted') return;
    if (!this.pending.has(notification.id) && this.pending.size >= this.capacity) {
      throw new Error(`cannot schedule ${notification.id}: capacity is ${this.capacity}`);
    }
    this.pending.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.deliverDueNotifications();
    this.pending.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.deliverDueNotifications();
    this.pending.clear();
  }

  async listPendingIds(): Promise<string[]> {
    return this.listPendingNotifications().map(({ id }) => id);
  }

  async dismiss(id: string): Promise<void> {
    this.deliverDueNotifications();
    this.presented.delete(id);
  }

  async dismissAll(): Promise<void> {
    this.deliverDueNotifications();
    this.presented.clear();
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  openExactAlarmSettings: Notifier['openExactAlarmSettings'] = async () => {
    this.openedSettings.push('exactAlarms');
  };

  private sortPendingNotifications(): ScheduledNotification[] {
    return [...this.pending.values()].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getNow().toISOString();
    if (![...this.pending.values()].some(({ fireAt }) => fireAt <= now)) return;
    for (const notification of this.sortPendingNotifications()) {
      if (notification.fireAt > now) return;
      this.pending.delete(notification.id);
      if (this.permission !== 'granted') continue;
      this.presented.set(notification.id, notification);
      this.delivered.push(notification);
    }
  }
}
