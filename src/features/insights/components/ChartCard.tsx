import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { listDays } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import type { DayRange } from '@/domain/periods';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';
import { weekLayout } from '@/shared/theme/weekLayout';

import { GOAL_DASH_PATTERN } from './BarGraphic';
import { CardFigure } from './CardFigure';
import { ChartColumn } from './ChartColumn';
import type { ChartModel } from '../helpers/chartModel';

interface ChartCardProps {
  chart: ChartModel;
  week: DayRange;
}

/** A week of bars under their daily average. A tap on a bar shows that day's value instead. */
export function ChartCard({ chart, week }: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatAmount, formatDay, formatNumber } = useFormatters();
  const playHaptic = useHaptics();
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null);

  function toggleDay(day: DayKey): void {
    playHaptic('selection');
    setSelectedDay(day === selectedDay ? null : day);
  }

  const title = t(`insights.part.${chart.type}`);
  const selectedBar = chart.bars.find((bar) => bar.day === selectedDay);
  const goal = selectedBar?.goal ?? chart.commonGoal;
  const caption = selectedBar
    ? t('insights.chart.day', { title, day: formatDay(selectedBar.day, 'weekday') })
    : t('insights.chart.average', { title });
  const summary = t('insights.chart.summary', {
    title,
    average: formatAmount(chart.average, chart.unit),
    metCount: chart.bars.filter((bar) => bar.isGoalMet).length,
    count: chart.bars.length,
  });

  const legend = (
    <View style={styles.legend}>
      <Svg width={15} height={2}>
        <Line
          x2={15}
          y1={1}
          y2={1}
          stroke={palette.secondary}
          strokeDasharray={GOAL_DASH_PATTERN}
        />
      </Svg>
      <AppText variant="caption" tone="secondary">
        {goal === null
          ? t('insights.chart.varyingGoal')
          : t('insights.chart.goal', { goal: formatNumber(goal) })}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CardFigure
          caption={caption}
          value={formatNumber(selectedBar?.value ?? chart.average)}
          suffix={chart.unit}
          label={summary}
          legend={legend}
        />
      </View>
      <View style={weekLayout.row}>
        {listDays(week.firstDay, week.lastDay).map((day, weekdayIndex) => (
          // Keyed by position, so that a bar animates from one week's value to the next.
          <ChartColumn
            key={weekdayIndex}
            chart={chart}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: 0, paddingBottom: SPACE.gap },
  header: { paddingHorizontal: SPACE.gutter },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
