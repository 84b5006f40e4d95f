import type { AppStore } from '@/store/appStore';

import type { Services, Unsubscribe } from './services';

export interface WidgetSync {
  /** Publishes after each store change while the UI is mounted. */
  start(): Unsubscribe;
  /** Moves the logs that the widget holds into the store. */
  importLogs(): Promise<void>;
  publish(): Promise<void>;
  /** Removes the summary and every log that has not been imported. */
  clear(): Promise<void>;
}

export function createWidgetSync(_store: AppStore, { widgetStore }: Services): WidgetSync {
  return {
    start: () => () => {},
    async importLogs() {},
    async publish() {},
    clear: () => widgetStore.clear(),
  };
}
