import { toDayKey } from '@/domain/days';
import { addLogToMonths, findLog, removeLogFromMonths } from '@/domain/history';
import { assertWithinLimits, PROTEIN_LOG_LIMITS, WATER_LOG_ML_LIMITS } from '@/domain/limits';
import { getLogInstant } from '@/domain/logs';
import type { DoseLog, Instant, IntakeLog, ProteinLog, Supplement, WaterLog } from '@/domain/model';
import { truncateCheckpoint } from '@/domain/streak';

import type { AppState, AppStore, LogChange } from './appStore';
import { refreshTime } from './deviceActions';
import { catchReadFailure, findFirstUseInstant, includeDays } from './monthLoading';
import { refreshStreak } from './streakActions';

// Each action that changes logs returns false, and changes nothing, when the file of an affected
// month cannot be read.

function assertValidLog(log: IntakeLog): void {
  if (log.type === 'water') assertWithinLimits('amountMl', log.amountMl, WATER_LOG_ML_LIMITS);
  if (log.type === 'protein') assertWithinLimits('grams', log.grams, PROTEIN_LOG_LIMITS);
}

/** The one write path for logs. `patch` is applied in the same state update. */
export function applyLogChange(
  store: AppStore,
  { removed, added }: LogChange,
  patch: Partial<AppState> = {},
): boolean {
  refreshTime(store);
  const isApplied = catchReadFailure(store, () => {
    const { onboardedAt } = store.getState();
    let { months, streakCheckpoint, firstUseAt } = store.getState();
    const instants = [...removed, ...added].map(getLogInstant);

    for (const day of new Set(instants.map(toDayKey))) {
      months = includeDays(store, months, day, day);
      streakCheckpoint = truncateCheckpoint(streakCheckpoint, day);
    }
    months = added.reduce(addLogToMonths, removed.reduce(removeLogFromMonths, months));

    const affectsFirstUse = instants.some((instant) => firstUseAt && instant <= firstUseAt);
    if (affectsFirstUse && onboardedAt) {
      firstUseAt = findFirstUseInstant(store, months, onboardedAt);
    }
    store.setState({ ...patch, months, streakCheckpoint, firstUseAt });
  });
  refreshStreak(store);
  return isApplied;
}

function applyUndoableChange(store: AppStore, change: LogChange): boolean {
  change.added.forEach(assertValidLog);
  return applyLogChange(store, change, { lastChange: change });
}

function getCurrentInstant(store: AppStore): Instant {
  return store.services.clock.getNow().toISOString();
}

export function createWaterLog(
  store: AppStore,
  amountMl: number,
  loggedAt: Instant = getCurrentInstant(store),
): WaterLog {
  return { type: 'water', id: store.services.createId(), amountMl, loggedAt, source: 'app' };
}

export function createProteinLog(
  store: AppStore,
  { grams, label }: Pick<ProteinLog, 'grams' | 'label'>,
  loggedAt: Instant = getCurrentInstant(store),
): ProteinLog {
  return { type: 'protein', id: store.services.createId(), grams, label, loggedAt };
}

export function createDoseLog(
  store: AppStore,
  { id: supplementId, doseAmount, doseUnit }: Pick<Supplement, 'id' | 'doseAmount' | 'doseUnit'>,
  takenAt: Instant = getCurrentInstant(store),
): DoseLog {
  return {
    type: 'dose',
    id: store.services.createId(),
    supplementId,
    doseAmount,
    doseUnit,
    takenAt,
  };
}

/** Adds `logs` as one undoable change. */
export function addLogs(store: AppStore, logs: IntakeLog[]): boolean {
  return applyUndoableChange(store, { removed: [], added: logs });
}

export function logWater(store: AppStore, amountMl: number): boolean {
  return addLogs(store, [createWaterLog(store, amountMl)]);
}

export function logDose(store: AppStore, supplement: Supplement): boolean {
  return addLogs(store, [createDoseLog(store, supplement)]);
}

/** Replaces the loaded log that has the id of `log`, or adds `log` when there is none. */
export function saveLog(store: AppStore, log: IntakeLog): boolean {
  const storedLog = findLog(store.getState().months, log.id);
  return applyUndoableChange(store, { removed: storedLog ? [storedLog] : [], added: [log] });
}

export function deleteLog(store: AppStore, log: IntakeLog): boolean {
  return applyUndoableChange(store, { removed: [log], added: [] });
}

export function undoLastChange(store: AppStore): void {
  const { lastChange } = store.getState();
  if (!lastChange) return;
  const inverseChange = { removed: lastChange.added, added: lastChange.removed };
  applyLogChange(store, inverseChange, { lastChange: null });
}

export function expireLastChange(store: AppStore): void {
  store.setState({ lastChange: null });
}
