import { shallow } from 'zustand/vanilla/shallow';

import { toDayKey } from '@/domain/days';
import { createFormatters } from '@/i18n/formatters';

import type { AppState, AppStore } from './appStore';
import { snapshotToday } from './dayStateActions';
import { catchReadFailure, includeDays } from './monthLoading';
import { refreshStreak } from './streakActions';

export function refreshDeviceSettings(store: AppStore): void {
  const deviceSettings = store.services.getDeviceSettings();
  if (shallow(deviceSettings, store.getState().deviceSettings)) return;
  store.setState({ deviceSettings, formatters: createFormatters(deviceSettings) });
}

function readTime(store: AppStore): AppState {
  const state = store.getState();
  const timeZone = store.services.clock.getTimeZone();
  const now = store.services.clock.getNow();
  const nextState = { ...state, nowMs: now.getTime(), today: toDayKey(now), timeZone };
  if (timeZone === state.timeZone) return nextState;
  // Local days and times depend on the zone implicitly. New identities invalidate every value
  // that a component memoized from the logs or the formatters.
  const formatters = createFormatters(state.deviceSettings);
  return { ...nextState, months: { ...state.months }, formatters };
}

/** Reads the clock. On a new day it loads that day's months and snapshots the goals. */
export function refreshTime(store: AppStore): void {
  if (!store.getState().isLoaded) return;
  const state = readTime(store);
  const { nowMs, today, timeZone, formatters } = state;
  catchReadFailure(store, () => {
    const months = snapshotToday({
      ...state,
      months: includeDays(store, state.months, today, today),
    });
    store.setState({ nowMs, today, timeZone, formatters, months });
  });
  refreshStreak(store);
}
