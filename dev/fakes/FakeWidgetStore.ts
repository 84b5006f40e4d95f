import type { Clock } from '@/services/services';
import type { WidgetStore } from '@/services/widgetStore';

export class FakeWidgetStore implements WidgetStore {
  constructor(private readonly clock: Clock) {}

  async clear(): Promise<void> {}
}
