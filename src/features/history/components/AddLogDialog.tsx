import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey, LogType } from '@/domain/model';
import { filterActiveSupplements } from '@/domain/supplements';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { LOG_TYPE_ICONS } from '@/shared/components/Icon';
import { useStoreState } from '@/shared/hooks/useStoreState';

import { LOG_ROUTES } from '../helpers/logRoutes';

interface AddLogDialogProps {
  /** Null adds the log at the current time. */
  day: DayKey | null;
  onClose: () => void;
}

/** Asks for the type of a new log, then opens its sheet. */
export function AddLogDialog({ day, onClose }: AddLogDialogProps): ReactNode {
  const { t } = useTranslation();
  const isProteinOn = useStoreState((state) => state.profile.proteinGoalG > 0);
  const supplements = useStoreState((state) => state.supplements);

  const types: LogType[] = ['water'];
  if (isProteinOn) types.push('protein');
  if (filterActiveSupplements(supplements).length > 0) types.push('dose');

  function openSheet(type: LogType): void {
    onClose();
    router.push({ pathname: LOG_ROUTES[type], params: day ? { day } : {} });
  }

  return (
    <Dialog title={t('history.add.title')} onClose={onClose}>
      {types.map((type) => (
        <Button
          key={type}
          title={t(`history.add.${type}`)}
          icon={LOG_TYPE_ICONS[type]}
          hue={type}
          variant="tinted"
          onPress={() => openSheet(type)}
        />
      ))}
      <Button title={t('common.cancel')} variant="plain" onPress={onClose} />
    </Dialog>
  );
}
