import { startMinuteTimer } from '@/services/minuteTimer';
import type { Clock, Unsubscribe } from '@/services/services';

/** Follows `Date.now()` plus an offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly listeners = new Set<() => void>();
  private timeZone = { name: '', utcOffsets: '' };

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Moves the clock and notifies subscribers, as a minute tick would. */
  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
    this.listeners.forEach((listener) => listener());
  }

  getTimeZone(): string {
    // Resolving the name costs more than a log does, so it is repeated only when offsets change.
    const utcOffsets = [0, 6].map((month) => new Date(2027, month).getTimezoneOffset()).join();
    if (utcOffsets !== this.timeZone.utcOffsets) {
      this.timeZone = { name: Intl.DateTimeFormat().resolvedOptions().timeZone, utcOffsets };
    }
    return this.timeZone.name;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    const stopTimer = startMinuteTimer(() => this.getNow(), listener);
    return () => {
      this.listeners.delete(listener);
      stopTimer();
    };
  }
}
