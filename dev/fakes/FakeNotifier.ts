import type { NotificationPermission, Notifier } from '@/services/notifier';
import type { Clock } from '@/services/services';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }
}
