import { shallow } from 'zustand/vanilla/shallow';

import { getTapKey, parseTaps, type WidgetTap } from '@/domain/widgetTaps';
import type { AppStore } from '@/store/appStore';
import { saveStore } from '@/store/storageActions';
import { applyWidgetTaps } from '@/store/widgetActions';

import type { Services, Unsubscribe } from './services';
import { selectWidgetContent, selectWidgetInputs } from './widgetContent';

/** Only `clear` rejects when the widget store fails. The others are repeated on the next resume. */
export interface WidgetSync {
  /** Publishes after each store change while the UI is mounted. */
  start(): Unsubscribe;
  /** Queues a tap that was delivered to this process, for the next `importLogs`. */
  receiveTap(tap: WidgetTap): void;
  /** Applies the queued taps and those that the widget store holds, and saves. */
  importLogs(): Promise<void>;
  /** Rewrites the widget store, which drops the taps that are on disk. */
  publish(): Promise<void>;
  /** Removes the summary and every log that has not been imported. */
  clear(): Promise<void>;
}

function ignoreError(): void {}

export function createWidgetSync(store: AppStore, services: Services): WidgetSync {
  const { widgetStore, lifecycle } = services;
  let queue = Promise.resolve();
  let queuedPublish: Promise<void> | null = null;
  let receivedTaps: WidgetTap[] = [];
  let savedTapKeys = new Set<string>();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queue.then(operation);
    queue = result.catch(ignoreError);
    return result;
  }

  /** An unreadable widget store counts as empty, so that the next write rebuilds it. */
  const readTaps = (): Promise<WidgetTap[]> => widgetStore.readTaps().catch(() => []);
  const isUnsaved = (tap: WidgetTap): boolean => !savedTapKeys.has(getTapKey(tap));

  function importTaps(storedTaps: WidgetTap[]): void {
    const taps = parseTaps([...storedTaps, ...receivedTaps]);
    if (!taps.some(isUnsaved) || !applyWidgetTaps(store, taps) || !saveStore(store)) return;
    savedTapKeys = new Set(taps.map(getTapKey));
    receivedTaps = [];
  }

  async function rewriteWidgetStore(): Promise<void> {
    let taps = await readTaps();
    if (taps.some(isUnsaved)) {
      importTaps(taps);
      // The widget store has no lock, so nothing slow may come between the last read and the write.
      taps = await readTaps();
    }
    const state = store.getState();
    if (!state.isLoaded || !(widgetStore.isWritableInBackground || lifecycle.isActive())) return;
    await widgetStore.write(selectWidgetContent(state), taps.filter(isUnsaved));
  }

  /** Calls that arrive before the queued write has started share it. */
  function publish(): Promise<void> {
    queuedPublish ??= enqueueOperation(() => {
      queuedPublish = null;
      return rewriteWidgetStore();
    }).catch(ignoreError);
    return queuedPublish;
  }

  return {
    publish,
    start: () =>
      store.subscribe((state, previousState) => {
        if (!shallow(selectWidgetInputs(state), selectWidgetInputs(previousState))) void publish();
      }),
    receiveTap(tap) {
      receivedTaps.push(tap);
      // The stored copy outlives the process if the save fails. The one in memory needs no disk.
      enqueueOperation(async () => widgetStore.appendTap?.(tap)).catch(ignoreError);
    },
    importLogs: () => enqueueOperation(async () => importTaps(await readTaps())),
    clear: () =>
      enqueueOperation(() => {
        receivedTaps = [];
        return widgetStore.clear();
      }),
  };
}
