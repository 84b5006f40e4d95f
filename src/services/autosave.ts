import type { AppStore } from '@/store/appStore';
import { saveStore } from '@/store/storageActions';

import type { Unsubscribe } from './services';

/** Lets the frame that shows a change render first, and batches fast taps into one write. */
const SAVE_DELAY_MS = 50;
const RETRY_DELAY_MS = 5000;

/** Saves shortly after each change, and keeps retrying while saving fails. */
export function startAutosave(store: AppStore): Unsubscribe {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    saveTimer = undefined;
    clearTimeout(retryTimer);
    if (!saveStore(store)) retryTimer = setTimeout(save, RETRY_DELAY_MS);
  }

  const unsubscribe = store.subscribe(() => {
    saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
    clearTimeout(retryTimer);
  };
}
