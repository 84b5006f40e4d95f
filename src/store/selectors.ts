import { toDayKey } from '@/domain/days';
import { type DaySummary, summarizeDay } from '@/domain/daySummary';
import { findDayState } from '@/domain/history';
import type { DayKey } from '@/domain/model';

import type { AppState } from './appStore';
import type { MainData } from './storage/format';

export function selectMainData(state: AppState): MainData {
  return {
    profile: state.profile,
    initialGoals: state.initialGoals,
    onboardedAt: state.onboardedAt,
    firstUseAt: state.firstUseAt,
    presets: state.presets,
    supplements: state.supplements,
    reminderSettings: state.reminderSettings,
    scheduledNotifications: state.scheduledNotifications,
    importedWidgetLogIds: state.importedWidgetLogIds,
    streakCheckpoint: state.streakCheckpoint,
    recovery: state.recovery,
  };
}

/** Returns a new object on each call. Components use `useTodaySummary`. */
export function selectTodaySummary(state: AppState): DaySummary {
  return summarizeDay(state, state.today);
}

export function selectFirstUseDay({ firstUseAt, today }: AppState): DayKey {
  const firstUseDay = firstUseAt ? toDayKey(firstUseAt) : today;
  return firstUseDay < today ? firstUseDay : today;
}

/** An unfinished today does not break the streak. */
export function selectStreakDayCount(state: AppState): number {
  const earlierDayCount = state.streakCheckpoint?.dayCount ?? 0;
  return earlierDayCount + (selectTodaySummary(state).isWaterGoalMet ? 1 : 0);
}

export function selectIsMutedToday({ months, today }: AppState): boolean {
  return findDayState(months, today)?.muted ?? false;
}
