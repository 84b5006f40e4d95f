import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DaySummary } from '@/domain/daySummary';
import { findNextDose } from '@/domain/supplements';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { DoseRing } from '@/shared/components/DoseRing';
import { IconButton } from '@/shared/components/IconButton';
import { Tally } from '@/shared/components/Tally';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { logDose } from '@/store/logActions';

import { ProgressRow, RING_DIMENSIONS } from './ProgressRow';

interface DoseRowProps {
  summary: DaySummary;
}

export function DoseRow({ summary }: DoseRowProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { formatTimeOfDay } = useFormatters();
  const supplements = useStoreState((state) => state.supplements);
  const { takenDoseCount, dueDoseCount } = summary;
  const ring = (
    <DoseRing {...RING_DIMENSIONS} takenCount={takenDoseCount} dueCount={dueDoseCount} />
  );
  const buttonProps = {
    variant: 'tinted',
    hue: 'dose',
    isCompact: true,
    style: styles.button,
  } as const;

  if (dueDoseCount === 0) {
    return (
      <ProgressRow
        ring={ring}
        headline={<AppText variant="bodyStrong">{t('common.supplements')}</AppText>}
        caption={t('today.doses.emptyHint')}
        label={[t('common.supplements'), t('today.doses.emptyHint')].join(', ')}
        action={
          <Button
            {...buttonProps}
            title={t('today.doses.add')}
            label={t('today.doses.addLabel')}
            icon="add"
            onPress={() => router.navigate('/supplement')}
          />
        }
      />
    );
  }

  const nextDose = findNextDose(supplements, summary.dosesTaken);
  const goal = t('today.doses.due', { count: dueDoseCount });
  const caption = nextDose
    ? t('today.doses.next', {
        name: nextDose.supplement.name,
        time: formatTimeOfDay(nextDose.dueTime),
      })
    : t('today.doses.allTaken');
  return (
    <ProgressRow
      ring={ring}
      headline={<Tally current={String(takenDoseCount)} target={goal} />}
      caption={caption}
      label={[t('today.progress', { total: takenDoseCount, goal }), caption].join(', ')}
      action={
        nextDose ? (
          <Button
            {...buttonProps}
            title={t('today.doses.take')}
            label={t('today.doses.takeLabel', { name: nextDose.supplement.name })}
            icon="checkmark"
            onPress={() => logDose(store, nextDose.supplement)}
          />
        ) : (
          <IconButton
            icon="chevron-forward"
            label={t('common.supplements')}
            onPress={() => router.navigate('/supplements')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the protein button above it.
  button: { minWidth: 96 },
});
