import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supplement } from '@/domain/model';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { logDose } from '@/store/logActions';
import { selectTodaySummary } from '@/store/selectors';

interface ConfirmedDose {
  /** Logs a dose, or asks first when today's doses are already taken. */
  takeDose: () => void;
  extraDoseDialog: ReactNode;
}

export function useConfirmedDose(supplement: Supplement): ConfirmedDose {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function takeDose(): void {
    const takenCount = selectTodaySummary(store.getState()).dosesTaken[supplement.id] ?? 0;
    if (takenCount >= supplement.dosesPerDay) setIsConfirming(true);
    else logDose(store, supplement);
  }

  const extraDoseDialog = isConfirming && (
    <ConfirmDialog
      title={t('supplements.extraDose.title')}
      message={t('supplements.extraDose.message', {
        name: supplement.name,
        count: supplement.dosesPerDay,
      })}
      confirmLabel={t('supplements.extraDose.confirm')}
      onConfirm={() => logDose(store, supplement)}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { takeDose, extraDoseDialog };
}
