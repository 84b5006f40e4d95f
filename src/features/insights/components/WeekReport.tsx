import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayRange } from '@/domain/periods';
import { findBestDay } from '@/domain/score';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { useFocusedState } from '@/shared/hooks/useFocusedState';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useUsageRange } from '@/shared/hooks/useUsageRange';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';
import { weekLayout } from '@/shared/theme/weekLayout';
import { selectStreakDayCount } from '@/store/selectors';

import { AdherenceCard } from './AdherenceCard';
import { BestDayTile } from './BestDayTile';
import { ChartCard } from './ChartCard';
import { EmptyWeek } from './EmptyWeek';
import { ScoreCard } from './ScoreCard';
import { ScoreChangeTile } from './ScoreChangeTile';
import { StreakTile } from './StreakTile';
import { createProteinChart, createWaterChart } from '../helpers/chartModel';

interface WeekReportProps {
  week: DayRange;
}

/** The cards of one week. Absent while the week is unreadable, which the page's banner explains. */
export function WeekReport({ week }: WeekReportProps): ReactNode {
  const { isLargeText } = useAppTheme();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const isProteinOn = useStoreState((state) => state.profile.proteinGoalG > 0);
  const { firstDay: firstUseDay, lastDay: today } = useUsageRange();
  const streakDayCount = useFocusedState(selectStreakDayCount);
  const days = useDaySummaries(week);
  if (!days) return null;

  const isCurrentWeek = week.lastDay >= today;
  const bestDay = findBestDay(days);

  // Only a week without logs has no best day.
  if (!bestDay) {
    if (!isCurrentWeek) return <EmptyWeek kind="pastWeek" />;
    return (
      <>
        {streakDayCount > 0 && <StreakTile dayCount={streakDayCount} isFullWidth />}
        <EmptyWeek kind={firstUseDay === today ? 'firstDay' : 'thisWeek'} />
      </>
    );
  }

  const proteinChart = isProteinOn ? createProteinChart(days) : null;
  return (
    <View style={[weekLayout.container, styles.report]}>
      <ScoreCard days={days} />
      <View style={[styles.tiles, !isLargeText && styles.tileRow]}>
        <StreakTile dayCount={streakDayCount} />
        <BestDayTile day={bestDay} />
        <ScoreChangeTile week={week} days={days} isCurrentWeek={isCurrentWeek} />
      </View>
      <ChartCard chart={createWaterChart(days, unit)} week={week} />
      {proteinChart && <ChartCard chart={proteinChart} week={week} />}
      <AdherenceCard days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: SPACE.gap },
  tiles: { gap: SPACE.sm },
  tileRow: { flexDirection: 'row' },
});
