import { initializeI18n } from '@/i18n/initializeI18n';
import { type AppStore, createAppStore } from '@/store/appStore';
import { refreshDeviceSettings, refreshTime } from '@/store/deviceActions';
import { deleteStoredData, loadStore, saveStore } from '@/store/storageActions';

import { startAutosave } from './autosave';
import { startLogFeedback } from './logFeedback';
import { createReminderScheduler, type ReminderScheduler } from './reminderScheduler';
import type { Services, Unsubscribe } from './services';
import { createWidgetSync, type WidgetSync } from './widgetSync';

/** The store and its subscribers. One per process, shared by the UI and the widget task. */
export interface AppRuntime {
  services: Services;
  store: AppStore;
  reminders: ReminderScheduler;
  widgets: WidgetSync;
  /** Loads the store unless it is loaded, and reads the clock and the phone's settings. */
  refreshStore(): void;
  /** Refreshes the store, imports widget logs, replans and publishes, in that order. */
  resume(): Promise<void>;
  /** Starts the subscribers that run while the UI is mounted, then resumes. */
  start(): Unsubscribe;
  /** Rejects when a file or the widget store cannot be cleared. */
  deleteAllData(): Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  initializeI18n();
  const store = createAppStore(services);
  const reminders = createReminderScheduler(store, services);
  const widgets = createWidgetSync(store, services);

  function refreshStore(): void {
    refreshDeviceSettings(store);
    loadStore(store);
    refreshTime(store);
  }

  async function resume(): Promise<void> {
    refreshStore();
    if (!store.getState().isLoaded) return;
    await widgets.importLogs();
    await reminders.rescheduleAll();
    await widgets.publish();
  }

  function start(): Unsubscribe {
    const subscriptions = [
      startAutosave(store),
      startLogFeedback(store, services.haptics),
      reminders.start(),
      widgets.start(),
      services.clock.subscribe(() => refreshTime(store)),
      services.lifecycle.subscribe((isActive) => (isActive ? void resume() : saveStore(store))),
    ];
    void resume();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      saveStore(store);
    };
  }

  async function deleteAllData(): Promise<void> {
    // The widget goes first, so that its pending logs cannot be imported into the empty store.
    await widgets.clear();
    deleteStoredData(store);
    await reminders.rescheduleAll();
  }

  return { services, store, reminders, widgets, refreshStore, resume, start, deleteAllData };
}
