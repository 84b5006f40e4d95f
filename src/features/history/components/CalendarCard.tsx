import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { DayKey } from '@/domain/model';
import {
  clampDay,
  getPeriod,
  listWeekRows,
  type PeriodUnit,
  shiftByPeriods,
} from '@/domain/periods';
import { calculateCompletion } from '@/domain/score';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { formatWeek } from '@/shared/helpers/formatWeek';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useUsageRange } from '@/shared/hooks/useUsageRange';
import { SPACE } from '@/shared/theme/metrics';
import { weekLayout } from '@/shared/theme/weekLayout';

import { CalendarDay } from './CalendarDay';

interface CalendarCardProps {
  unit: PeriodUnit;
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
}

/** The week or month of `selectedDay`. The arrows move the selection by one period. */
export function CalendarCard({ unit, selectedDay, onSelect }: CalendarCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const playHaptic = useHaptics();
  const firstWeekday = useStoreState((state) => state.deviceSettings.firstWeekday);
  const usageRange = useUsageRange();
  const period = getPeriod(unit, selectedDay, firstWeekday);
  const summaries = useDaySummaries(period);
  const completions = new Map(summaries?.map((day) => [day.day, calculateCompletion(day)]));
  const rows = listWeekRows(period, firstWeekday);
  const title =
    unit === 'week'
      ? formatWeek(period, usageRange.lastDay, formatters)
      : formatters.formatDay(period.firstDay, 'monthYear');

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function selectDay(day: DayKey): void {
    playHaptic('selection');
    onSelect(day);
  }

  function shiftSelection(periodCount: number): void {
    selectDay(clampDay(shiftByPeriods(unit, selectedDay, periodCount), usageRange));
  }

  function renderDay(day: DayKey): ReactNode {
    if (day < period.firstDay || day > period.lastDay) {
      return <View key={day} style={weekLayout.column} />;
    }
    return (
      <CalendarDay
        key={day}
        day={day}
        usageRange={usageRange}
        completion={completions.get(day) ?? null}
        isSelected={day === selectedDay}
        onSelect={selectDay}
      />
    );
  }

  return (
    <Card style={[weekLayout.container, styles.card]}>
      <View style={[weekLayout.row, styles.titleRow]}>
        <IconButton
          icon="chevron-back"
          label={t(`history.calendar.previous.${unit}`)}
          isDisabled={period.firstDay <= usageRange.firstDay}
          onPress={() => shiftSelection(-1)}
        />
        <AppText role="heading" variant="bodyStrong" maxScale={1.3} isCentered style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t(`history.calendar.next.${unit}`)}
          isDisabled={period.lastDay >= usageRange.lastDay}
          onPress={() => shiftSelection(1)}
        />
      </View>
      <View aria-hidden style={[weekLayout.row, styles.weekdays]}>
        {rows[0]?.map((day) => (
          <View key={day} style={weekLayout.column}>
            <AppText variant="captionStrong" tone="secondary" maxScale={1.4}>
              {formatters.formatDay(day, 'narrowWeekday')}
            </AppText>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {rows.map((days) => (
          <View key={days[0]} style={weekLayout.row}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACE.sm },
  titleRow: { alignItems: 'center' },
  title: { flex: 1 },
  weekdays: { paddingBottom: SPACE.sm },
});
