import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { AppState } from '@/store/appStore';

import { useRuntime } from '../providers/RuntimeProvider';

function subscribeToNothing(): () => void {
  return () => {};
}

/**
 * Like `useStoreState`, but subscribed only while the screen has focus. Tabs stay mounted, so this
 * keeps a hidden tab from rendering on every log. It reads the current state when focus returns.
 */
export function useFocusedState<Selected>(selector: (state: AppState) => Selected): Selected {
  const { store } = useRuntime();
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
