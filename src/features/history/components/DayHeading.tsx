import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import type { DayKey, LogType } from '@/domain/model';
import { AppText } from '@/shared/components/AppText';
import { formatRelativeDay } from '@/shared/helpers/formatRelativeDay';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { SPACE } from '@/shared/theme/metrics';

interface DayTotal {
  type: LogType;
  text: string;
  spokenText: string;
}

interface DayHeadingProps {
  day: DayKey;
}

/** A day's title and totals. A filter does not change the totals. */
export function DayHeading({ day }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useStoreState((state) => state.today);
  const unit = useStoreState((state) => state.profile.unitVolume);
  const summary = useDaySummaries({ firstDay: day, lastDay: day })?.[0];

  function listTotals(daySummary: DaySummary): DayTotal[] {
    const water = formatters.formatAmount(getDisplayedWaterTotal(daySummary, unit), unit);
    const totals: DayTotal[] = [
      { type: 'water', text: water, spokenText: t('history.totals.water', { amount: water }) },
    ];
    if (daySummary.proteinGoalG > 0 || daySummary.proteinG > 0) {
      const amount = formatters.formatAmount(daySummary.proteinG, 'g');
      const spokenText = t('history.totals.protein', { amount });
      totals.push({ type: 'protein', text: amount, spokenText });
    }
    if (daySummary.dueDoseCount > 0) {
      const counts = { taken: daySummary.takenDoseCount, count: daySummary.dueDoseCount };
      const text = t('history.totals.doseFraction', counts);
      totals.push({ type: 'dose', text, spokenText: t('history.totals.dose', counts) });
    }
    return totals;
  }

  const title = formatRelativeDay(day, today, formatters, 'long');
  const totals = summary ? listTotals(summary) : [];
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, ...totals.map((total) => total.spokenText)].join(', ')}
      style={styles.heading}
    >
      <AppText variant="heading" tone="secondary" style={styles.shrinking}>
        {title}
      </AppText>
      <View style={[styles.totals, styles.shrinking]}>
        {totals.map(({ type, text }) => (
          <AppText key={type} variant="captionStrong" tone={type}>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.gutter,
    paddingBottom: SPACE.sm,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  shrinking: { flexShrink: 1 },
});
