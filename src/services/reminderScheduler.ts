import type { AppStore } from '@/store/appStore';

import type { Services, Unsubscribe } from './services';

export interface ReminderScheduler {
  /** Subscribes to store changes and notification responses while the UI is mounted. */
  start(): Unsubscribe;
  /** Reads the permission and schedules every entry again. Runs on start and on resume. */
  rescheduleAll(): Promise<void>;
  /** Applies the difference between the current plan and the scheduled entries. */
  replan(): Promise<void>;
  requestPermission(): Promise<void>;
}

export function createReminderScheduler(
  store: AppStore,
  { notifier }: Services,
): ReminderScheduler {
  return {
    start: () => () => {},
    async rescheduleAll() {
      store.setState({ notificationPermission: await notifier.getPermission() });
    },
    async replan() {},
    async requestPermission() {
      store.setState({ notificationPermission: await notifier.requestPermission() });
    },
  };
}
