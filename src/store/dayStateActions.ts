import { shallow } from 'zustand/vanilla/shallow';

import { shiftDay } from '@/domain/days';
import { type DayTargets, findDayState, type LoadedMonths, putDayState } from '@/domain/history';
import type { DayKey, DayState } from '@/domain/model';
import { filterActiveSupplements } from '@/domain/supplements';

import type { AppState, AppStore } from './appStore';
import { loadDays } from './monthLoading';

function getCurrentTargets({ profile, supplements }: AppState): DayTargets {
  const dosesDue = filterActiveSupplements(supplements).map(
    ({ id, dosesPerDay }) => [id, dosesPerDay] as const,
  );
  return {
    waterGoalMl: profile.waterGoalMl,
    proteinGoalG: profile.proteinGoalG,
    dosesDue: Object.fromEntries(dosesDue),
  };
}

function putTargets(months: LoadedMonths, date: DayKey, targets: DayTargets): LoadedMonths {
  const dayState = findDayState(months, date);
  const isUnchanged =
    dayState?.waterGoalMl === targets.waterGoalMl &&
    dayState.proteinGoalG === targets.proteinGoalG &&
    shallow(dayState.dosesDue, targets.dosesDue);
  if (isUnchanged) return months;
  return putDayState(months, {
    date,
    muted: false,
    lastSmartNudgeAt: null,
    ...dayState,
    ...targets,
  });
}

/** Returns `state.months` with the current goals and doses due recorded for today. */
export function snapshotToday(state: AppState): LoadedMonths {
  if (!state.profile.onboarded) return state.months;
  const targets = getCurrentTargets(state);
  const months = putTargets(state.months, state.today, targets);
  // After travel to an earlier time zone, tomorrow can already have a snapshot.
  const tomorrow = shiftDay(state.today, 1);
  return findDayState(months, tomorrow) ? putTargets(months, tomorrow, targets) : months;
}

/** Applies a change to the profile or the supplements from today onward. */
export function setStateFromToday(store: AppStore, patch: Partial<AppState>): void {
  const { today } = store.getState();
  if (!loadDays(store, today, today)) return;
  store.setState((state) => ({ ...patch, months: snapshotToday({ ...state, ...patch }) }));
}

export function updateTodayState(
  store: AppStore,
  patch: Partial<Pick<DayState, 'muted' | 'lastSmartNudgeAt'>>,
): void {
  const { months, today } = store.getState();
  const dayState = findDayState(months, today);
  if (dayState) store.setState({ months: putDayState(months, { ...dayState, ...patch }) });
}
