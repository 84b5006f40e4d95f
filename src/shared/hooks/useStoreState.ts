import { useStore } from 'zustand';

import type { AppState } from '@/store/appStore';

import { useRuntime } from '../providers/RuntimeProvider';

/** `selector` must return a primitive or an object that the state holds, never a new object. */
export function useStoreState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useRuntime().store, selector);
}
