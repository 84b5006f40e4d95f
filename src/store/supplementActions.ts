import { filterLogsByType } from '@/domain/logs';
import type { Supplement } from '@/domain/model';

import type { AppStore } from './appStore';
import { setStateFromToday } from './dayStateActions';
import { refreshTime } from './deviceActions';
import { deleteLog } from './logActions';
import { selectTodaySummary } from './selectors';

export type SupplementFields = Omit<Supplement, 'id' | 'active' | 'createdAt'>;

function setSupplements(store: AppStore, supplements: Supplement[]): void {
  refreshTime(store);
  setStateFromToday(store, { supplements });
}

export function addSupplement(store: AppStore, fields: SupplementFields): Supplement {
  const { createId, clock } = store.services;
  const createdAt = clock.getNow().toISOString();
  const supplement = { ...fields, id: createId(), active: true, createdAt };
  setSupplements(store, [...store.getState().supplements, supplement]);
  return supplement;
}

export function updateSupplement(
  store: AppStore,
  id: string,
  changes: Partial<Omit<Supplement, 'id' | 'createdAt'>>,
): void {
  const supplements = store
    .getState()
    .supplements.map((supplement) =>
      supplement.id === id ? { ...supplement, ...changes } : supplement,
    );
  setSupplements(store, supplements);
}

/** The record stays, inactive, because its dose logs display its name. */
export function deleteSupplement(store: AppStore, id: string): void {
  updateSupplement(store, id, { active: false });
}

/** Removes the supplement's latest dose of today. Returns false when it has none. */
export function deleteLatestDose(store: AppStore, id: string): boolean {
  const doseLogs = filterLogsByType(selectTodaySummary(store.getState()).logs, 'dose');
  const latestDose = doseLogs.findLast((log) => log.supplementId === id);
  return latestDose !== undefined && deleteLog(store, latestDose);
}
