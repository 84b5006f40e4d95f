import type { AppLifecycle, Unsubscribe } from '@/services/services';

export class FakeLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new Set<(isActive: boolean) => void>();

  isActive(): boolean {
    return this.isForeground;
  }

  setActive(isActive: boolean): void {
    this.isForeground = isActive;
    this.listeners.forEach((listener) => listener(isActive));
  }

  subscribe(listener: (isActive: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
