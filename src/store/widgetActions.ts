import { toDayKey } from '@/domain/days';
import { findLog } from '@/domain/history';
import { toWaterLog, type WidgetTap } from '@/domain/widgetTaps';

import type { AppStore } from './appStore';
import { applyLogChange } from './logActions';
import { loadDays } from './monthLoading';

/**
 * Applies `taps` in one state update. Applying a tap again changes nothing, even after its log was
 * edited or deleted. Returns false, and applies none, before onboarding or when a file is
 * unreadable.
 */
export function applyWidgetTaps(store: AppStore, taps: readonly WidgetTap[]): boolean {
  const { isLoaded, profile } = store.getState();
  const days = new Set(taps.map(({ loggedAt }) => toDayKey(loggedAt)));
  if (!isLoaded || !profile.onboarded) return false;
  if (![...days].every((day) => loadDays(store, day, day))) return false;

  const { months, importedWidgetLogIds } = store.getState();
  const undoneIds = taps.filter(({ action }) => action === 'undo').map(({ id }) => id);
  const skippedIds = new Set([...importedWidgetLogIds, ...undoneIds]);
  const added = taps.filter(({ id }) => !skippedIds.has(id) && !findLog(months, id));
  const removed = undoneIds.flatMap((id) => findLog(months, id) ?? []);

  // `taps` is everything that the widget still holds, so the ids of earlier imports can go.
  const patch = { importedWidgetLogIds: [...new Set(taps.map(({ id }) => id))] };
  return applyLogChange(store, { removed, added: added.map(toWaterLog) }, patch);
}
