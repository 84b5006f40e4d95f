import { t } from 'i18next';

import type { IntakeLog, Supplement } from '@/domain/model';
import type { AppState, LogChange } from '@/store/appStore';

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
  return t(addedLog.type === 'dose' ? 'common.toast.taken' : 'common.toast.added', { subject });
}
