import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPercent } from '@/domain/arithmetic';
import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import { AppText } from '@/shared/components/AppText';
import { Divider } from '@/shared/components/Divider';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { SPACE } from '@/shared/theme/metrics';
import { DIGIT_WIDTH_EM, TEXT_VARIANTS } from '@/shared/theme/typography';

import { PaceBadge } from './PaceBadge';
import { getDistanceFromGoal, type PaceStatus } from '../helpers/waterStatus';

interface WaterFiguresProps {
  summary: DaySummary;
  pace: PaceStatus;
}

export function WaterFigures({ summary, pace }: WaterFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatTime, formatVolume } = useFormatters();
  const { unitVolume: unit, quickAddMl } = useStoreState((state) => state.profile);
  const [width, setWidth] = useState(Infinity);

  const totalText = formatNumber(getDisplayedWaterTotal(summary, unit));
  // A separator is about half as wide as a digit.
  const totalWidthEm =
    ((totalText.length + totalText.replace(/\D/g, '').length) / 2) * DIGIT_WIDTH_EM;
  const distance = getDistanceFromGoal(summary, unit);
  const distanceKey = summary.isWaterGoalMet ? 'today.over' : 'today.toGo';
  const lastDrink = summary.waterLogs.at(-1);

  return (
    <View style={styles.figures} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View accessible>
        <AppText variant="heading" tone="secondary">
          {t('common.water')}
        </AppText>
        <AppText variant="hero" maxScale={width / totalWidthEm / TEXT_VARIANTS.hero.fontSize}>
          {totalText}
        </AppText>
        <AppText tone="secondary" style={styles.goal}>
          {t('today.ofGoal', { goal: formatVolume(summary.waterGoalMl, unit) })}
        </AppText>
      </View>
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
    </View>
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
  figures: { gap: 10 },
  goal: { marginTop: -SPACE.xs },
  // As tall as the figure that replaces it, so the first log does not move the controls.
  hint: { minHeight: 40 },
});
