import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPercent } from '@/domain/arithmetic';
import type { DaySummary } from '@/domain/daySummary';
import { AppText } from '@/shared/components/AppText';
import { Divider } from '@/shared/components/Divider';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';

import { PaceBadge } from './PaceBadge';
import { getDistanceFromGoal, type PaceStatus } from '../helpers/waterStatus';

interface WaterDetailsProps {
  summary: DaySummary;
  pace: PaceStatus;
}

export function WaterDetails({ summary, pace }: WaterDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatTime, formatVolume } = useFormatters();
  const { unitVolume: unit, quickAddMl } = useStoreState((state) => state.profile);
  const distance = getDistanceFromGoal(summary, unit);
  const distanceKey = summary.isWaterGoalMet ? 'today.over' : 'today.toGo';
  const lastDrink = summary.waterLogs.at(-1);

  return (
    <>
      <PaceBadge pace={pace} />
      <Divider />
      <Figure
        value={`${formatNumber(toPercent(summary.waterMl / summary.waterGoalMl))}%`}
        caption={
          distance === 0
            ? t('today.onTarget')
            : t(distanceKey, { amount: formatAmount(distance, unit) })
        }
      />
      {lastDrink ? (
        <Figure value={formatTime(lastDrink.loggedAt)} caption={t('today.lastDrink')} />
      ) : (
        <AppText variant="caption" tone="secondary" style={styles.hint}>
          {t('today.swipeHint', { amount: formatVolume(quickAddMl[1], unit) })}
        </AppText>
      )}
    </>
  );
}

function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="bodyStrong">{value}</AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the figure that replaces it, so the first log does not move the controls.
  hint: { minHeight: 40 },
});
