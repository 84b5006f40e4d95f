import type { WidgetTap } from '@/domain/widgetTaps';
import type { Clock, Unsubscribe } from '@/services/services';
import type { WidgetContent, WidgetStore } from '@/services/widgetStore';

interface WidgetData {
  content: WidgetContent | null;
  taps: WidgetTap[];
}

/** Keeps the content and the taps in memory. */
export class FakeWidgetStore implements WidgetStore {
  isWritableInBackground = false;
  requestPin: WidgetStore['requestPin'] = null;

  private data: WidgetData = { content: null, taps: [] };
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  readonly read = (): WidgetData => this.data;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Records a tap that adds `amountMl` now, as a widget does while the app is closed. */
  append(amountMl: number): void {
    const loggedAt = this.clock.getNow().toISOString();
    const tap: WidgetTap = { action: 'add', id: crypto.randomUUID(), amountMl, loggedAt };
    void this.write(this.data.content, [...this.data.taps, tap]);
  }

  async readTaps(): Promise<WidgetTap[]> {
    return this.data.taps;
  }

  async write(content: WidgetContent | null, taps: WidgetTap[]): Promise<void> {
    this.data = { content, taps };
    this.listeners.forEach((listener) => listener());
  }

  clear(): Promise<void> {
    return this.write(null, []);
  }
}
