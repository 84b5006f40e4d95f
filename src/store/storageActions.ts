import { type AppStore, INITIAL_MAIN_DATA } from './appStore';
import { catchReadFailure, findFirstUseInstant, includeDays } from './monthLoading';
import { selectMainData } from './selectors';

/** Reads the main file and today's months, once. On failure it sets `readFailure`. */
export function loadStore(store: AppStore): void {
  if (store.getState().isLoaded) return;
  catchReadFailure(store, () => {
    const { recovery: storedRecovery, ...mainData } =
      store.repository.readMainData() ?? INITIAL_MAIN_DATA;
    store.setState(mainData);
    const { today, onboardedAt } = store.getState();
    const months = includeDays(store, {}, today, today);
    const { recovery } = store.getState();
    if (recovery && onboardedAt) {
      // A previous copy can be older than the files beside it, so cached values are rebuilt.
      const firstUseAt = findFirstUseInstant(store, months, onboardedAt);
      store.setState({ firstUseAt, streakCheckpoint: null });
    }
    store.setState({
      months,
      recovery: recovery ?? storedRecovery,
      isLoaded: true,
      readFailure: null,
    });
  });
}

/** Writes every unsaved change now. Returns true when the store's data is on disk. */
export function saveStore(store: AppStore): boolean {
  const state = store.getState();
  if (!state.isLoaded) return false;
  if (!state.profile.onboarded) return true;

  let hasSaveFailed = false;
  try {
    store.repository.save(selectMainData(state), state.months);
  } catch {
    hasSaveFailed = true;
  }
  if (hasSaveFailed !== state.hasSaveFailed) store.setState({ hasSaveFailed });
  return !hasSaveFailed;
}

/** Removes every file and resets the store to a fresh install. Throws when a file remains. */
export function deleteStoredData(store: AppStore): void {
  store.repository.deleteAll();
  store.setState({
    ...INITIAL_MAIN_DATA,
    months: {},
    lastChange: null,
    readFailure: null,
    hasSaveFailed: false,
  });
}

export function dismissRecovery(store: AppStore): void {
  store.setState({ recovery: null });
}

export function clearReadFailure(store: AppStore): void {
  store.setState({ readFailure: null });
}
