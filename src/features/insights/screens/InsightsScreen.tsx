import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/domain/model';
import { clampDay, getPeriod, shiftByPeriods } from '@/domain/periods';
import { IconButton } from '@/shared/components/IconButton';
import { ScrollingTabPage } from '@/shared/components/ScrollingTabPage';
import { formatWeek } from '@/shared/helpers/formatWeek';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useUsageRange } from '@/shared/hooks/useUsageRange';

import { WeekReport } from '../components/WeekReport';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const playHaptic = useHaptics();
  const firstWeekday = useStoreState((state) => state.deviceSettings.firstWeekday);
  const usageRange = useUsageRange();
  const today = usageRange.lastDay;
  // A day of the displayed week. Null shows the current week, also after a new one begins.
  const [pastDay, setPastDay] = useState<DayKey | null>(null);
  const week = getPeriod('week', clampDay(pastDay ?? today, usageRange), firstWeekday);

  function shiftWeek(weekCount: number): void {
    playHaptic('selection');
    const lastDay = shiftByPeriods('week', week.lastDay, weekCount);
    setPastDay(lastDay < today ? lastDay : null);
  }

  function getSubtitle(): string {
    const dates = formatWeek(week, today, formatters);
    if (week.lastDay >= today) return t('insights.thisWeek', { week: dates });
    const isLastWeek = shiftByPeriods('week', week.lastDay, 1) >= today;
    return isLastWeek ? t('insights.lastWeek', { week: dates }) : dates;
  }

  return (
    <ScrollingTabPage
      toastPosition="bottom"
      title={t('common.tabs.insights')}
      subtitle={getSubtitle()}
      headerActions={
        <>
          <IconButton
            icon="chevron-back"
            label={t('insights.previousWeek')}
            isDisabled={week.firstDay <= usageRange.firstDay}
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('insights.nextWeek')}
            isDisabled={week.lastDay >= today}
            onPress={() => shiftWeek(1)}
          />
        </>
      }
    >
      <WeekReport week={week} />
    </ScrollingTabPage>
  );
}
