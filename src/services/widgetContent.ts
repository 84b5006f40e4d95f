import { summarizeForWidget } from '@/domain/widgetSummary';
import type { AppState } from '@/store/appStore';

import type { WidgetContent } from './widgetStore';

/** Returns null before onboarding. */
export function selectWidgetContent(state: AppState): WidgetContent | null {
  if (!state.profile.onboarded) return null;
  return {
    summary: summarizeForWidget(state, state.profile, state.today),
    locale: state.deviceSettings,
    formatters: state.formatters,
    importedLogIds: state.importedWidgetLogIds,
    hasSaveFailed: state.hasSaveFailed,
  };
}

/** The state that `selectWidgetContent` reads, for a shallow comparison. */
export function selectWidgetInputs(state: AppState): unknown[] {
  const { profile, months, today, formatters, importedWidgetLogIds, hasSaveFailed } = state;
  return [profile, months, today, formatters, importedWidgetLogIds, hasSaveFailed];
}
