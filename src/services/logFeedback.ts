import type { AppState, AppStore } from '@/store/appStore';
import { expireLastChange } from '@/store/logActions';
import { selectTodaySummary } from '@/store/selectors';

import type { HapticEffect, Haptics, Unsubscribe } from './services';

const UNDO_DURATION_MS = 5000;

export function playHaptic(store: AppStore, haptics: Haptics, effect: HapticEffect): void {
  if (store.getState().profile.haptics) haptics.play(effect);
}

function countGoalsMet(state: AppState): number {
  const summary = selectTodaySummary(state);
  return [
    summary.isWaterGoalMet,
    summary.proteinG >= summary.proteinGoalG,
    summary.takenDoseCount >= summary.dueDoseCount,
  ].filter(Boolean).length;
}

/** Plays the haptic for each undoable change, and ends its Undo period. */
export function startLogFeedback(store: AppStore, haptics: Haptics): Unsubscribe {
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = store.subscribe((state, previousState) => {
    if (!state.lastChange || state.lastChange === previousState.lastChange) return;
    const hasReachedGoal = countGoalsMet(state) > countGoalsMet(previousState);
    playHaptic(store, haptics, hasReachedGoal ? 'success' : 'tick');
    clearTimeout(undoTimer);
    undoTimer = setTimeout(() => expireLastChange(store), UNDO_DURATION_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(undoTimer);
  };
}
