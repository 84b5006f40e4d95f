import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPercent } from '@/domain/arithmetic';
import { getDayStart } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import type { DayRange } from '@/domain/periods';
import { AppText, type Tone } from '@/shared/components/AppText';
import { Highlight } from '@/shared/components/Highlight';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS } from '@/shared/theme/metrics';
import { weekLayout } from '@/shared/theme/weekLayout';

const RING_SIZE = 40;

interface CalendarDayProps {
  day: DayKey;
  usageRange: DayRange;
  /** From 0 to 1. Null outside `usageRange`, and when the day's month is unreadable. */
  completion: number | null;
  isSelected: boolean;
  onSelect: (day: DayKey) => void;
}

/**
 * A day of use has a ring, today a mark, and the selected day an ink disc. A day before first use
 * has a dashed outline. A future day is a bare number, and is disabled.
 */
export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { day, usageRange, completion, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const formatters = useFormatters();
  const isToday = day === usageRange.lastDay;
  const isFuture = day > usageRange.lastDay;
  const isBeforeFirstUse = day < usageRange.firstDay;
  const isComplete = completion === 1;

  function getLabel(): string {
    const date = formatters.formatDay(day, 'weekdayDayMonth');
    if (isFuture) return t('history.calendar.future', { day: date });
    if (isBeforeFirstUse) return t('history.calendar.beforeFirstUse', { day: date });
    const title = isToday ? t('history.calendar.today', { day: date }) : date;
    if (completion === null) return title;
    return t('history.calendar.completion', { day: title, percent: toPercent(completion) });
  }

  function getColors(): { tone: Tone; backgroundColor?: string } {
    if (isSelected) return { tone: 'inverse', backgroundColor: palette.foreground };
    if (isComplete) return { tone: 'success', backgroundColor: palette.success.tint };
    return { tone: isBeforeFirstUse ? 'secondary' : 'neutral' };
  }

  const { tone, backgroundColor } = getColors();
  const disc = (
    <Highlight color={backgroundColor} style={styles.disc}>
      <AppText variant="label" tone={tone} maxScale={1.25}>
        {formatters.formatNumber(getDayStart(day).getDate())}
      </AppText>
    </Highlight>
  );

  return (
    <Touchable
      role="radio"
      label={getLabel()}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => onSelect(day)}
      style={[weekLayout.column, styles.cell]}
    >
      {completion === null ? (
        <View
          style={[
            styles.circle,
            isBeforeFirstUse && [styles.dashed, { borderColor: palette.neutral.fill }],
          ]}
        >
          {disc}
        </View>
      ) : (
        <ProgressRing
          progress={completion}
          hue={isComplete ? 'success' : 'water'}
          size={RING_SIZE}
          strokeWidth={3.5}
        >
          {disc}
        </ProgressRing>
      )}
      {isToday && <View style={[styles.todayMark, { backgroundColor: palette.foreground }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: 48, justifyContent: 'flex-start' },
  circle: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RING_SIZE / 2 },
  disc: {
    width: 29,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  todayMark: { width: 12, height: 3, marginTop: 2, borderRadius: RADIUS.pill },
});
