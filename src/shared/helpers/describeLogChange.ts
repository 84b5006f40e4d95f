import { t } from 'i18next';

import { toDayKey } from '@/domain/days';
import { getLogInstant } from '@/domain/logs';
import type { IntakeLog, Supplement } from '@/domain/model';
import type { AppState, LogChange } from '@/store/appStore';

import { formatRelativeDay } from './formatRelativeDay';

export function getSupplementName(supplements: readonly Supplement[], id: string): string {
  return (
    supplements.find((supplement) => supplement.id === id)?.name ?? t('common.unknownSupplement')
  );
}

function describeLog(log: IntakeLog, { formatters, profile, supplements }: AppState): string {
  switch (log.type) {
    case 'water':
      return formatters.formatVolume(log.amountMl, profile.unitVolume);
    case 'protein':
      return t('common.toast.protein', { amount: formatters.formatAmount(log.grams, 'g') });
    case 'dose':
      return getSupplementName(supplements, log.supplementId);
  }
}

/** Returns the text of the Undo toast. Only "Take all" adds several logs in one change. */
export function describeLogChange({ added, removed }: LogChange, state: AppState): string {
  const [addedLog] = added;
  const [removedLog] = removed;
  if (addedLog && removedLog) return t('common.toast.edited');
  if (removedLog) return t('common.toast.removed', { subject: describeLog(removedLog, state) });
  if (!addedLog || added.length > 1) return t('common.toast.dosesTaken', { count: added.length });
  const subject = describeLog(addedLog, state);
  const text = t(addedLog.type === 'dose' ? 'common.toast.taken' : 'common.toast.added', {
    subject,
  });
  const day = toDayKey(getLogInstant(addedLog));
  // Today's figures do not move for a back-dated log, so the toast says where it went.
  return day === state.today
    ? text
    : `${text} · ${formatRelativeDay(day, state.today, state.formatters)}`;
}
