import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayKey } from '@/domain/model';
import { AppText } from '@/shared/components/AppText';
import { Highlight } from '@/shared/components/Highlight';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import { weekLayout } from '@/shared/theme/weekLayout';

import { BarGraphic } from './BarGraphic';
import type { ChartModel } from '../helpers/chartModel';

interface ChartColumnProps {
  chart: ChartModel;
  day: DayKey;
  isSelected: boolean;
  onPress: () => void;
}

/** A day's bar and weekday. It is a button when `chart` has a value for `day`. */
export function ChartColumn({ chart, day, isSelected, onPress }: ChartColumnProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const formatters = useFormatters();
  const bar = chart.bars.find((candidate) => candidate.day === day);
  const isFuture = useStoreState((state) => day > state.today);
  // Today's goal line continues over the rest of the week.
  const goalRatio = (isFuture ? chart.bars.at(-1) : bar)?.goalRatio;

  const content = (
    <>
      <BarGraphic bar={bar} goalRatio={goalRatio} type={chart.type} />
      <Highlight color={isSelected ? palette.foreground : undefined} style={styles.weekday}>
        <AppText variant="captionStrong" tone={isSelected ? 'inverse' : 'secondary'} maxScale={1.4}>
          {formatters.formatDay(day, 'narrowWeekday')}
        </AppText>
      </Highlight>
    </>
  );

  if (!bar) {
    return (
      <View aria-hidden style={weekLayout.column}>
        {content}
      </View>
    );
  }

  const label = t(bar.isGoalMet ? 'insights.chart.metBar' : 'insights.chart.bar', {
    title: t(`insights.part.${chart.type}`),
    day: formatters.formatDay(day, 'weekday'),
    value: formatters.formatAmount(bar.value, chart.unit),
    goal: formatters.formatAmount(bar.goal, chart.unit),
  });
  return (
    <Touchable label={label} onPress={onPress} style={weekLayout.column}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekday: {
    alignItems: 'center',
    minWidth: 32,
    marginTop: 6,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
  },
});
