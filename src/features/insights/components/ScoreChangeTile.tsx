import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@/domain/daySummary';
import { type DayRange, shiftByPeriods } from '@/domain/periods';
import { calculateWeeklyScore } from '@/domain/score';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';

import { StatTile } from './StatTile';

const TRENDS = {
  up: { icon: 'trending-up', sign: '+' },
  down: { icon: 'trending-down', sign: '−' },
  same: { icon: 'arrow-forward', sign: '' },
} as const;

function getTrend(change: number): keyof typeof TRENDS {
  if (change === 0) return 'same';
  return change > 0 ? 'up' : 'down';
}

interface ScoreChangeTileProps {
  week: DayRange;
  days: DaySummary[];
  isCurrentWeek: boolean;
}

/** The difference from the previous week's score. Absent while that week is unreadable. */
export function ScoreChangeTile({ week, days, isCurrentWeek }: ScoreChangeTileProps): ReactNode {
  const { t } = useTranslation();
  const previousDays = useDaySummaries({
    firstDay: shiftByPeriods('week', week.firstDay, -1),
    lastDay: shiftByPeriods('week', week.lastDay, -1),
  });
  if (!previousDays) return null;

  if (previousDays.length === 0) {
    return (
      <StatTile
        icon="sparkles"
        hue="water"
        value={t('insights.change.firstWeekValue')}
        title={t('insights.change.firstWeek')}
        label={t('insights.change.firstWeekLabel')}
      />
    );
  }

  const change = calculateWeeklyScore(days) - calculateWeeklyScore(previousDays);
  const trend = getTrend(change);
  const points = Math.abs(change);
  return (
    <StatTile
      icon={TRENDS[trend].icon}
      hue="water"
      value={`${TRENDS[trend].sign}${points}`}
      title={t(isCurrentWeek ? 'insights.change.title' : 'insights.change.pastTitle')}
      label={t(`insights.change.${trend}`, { points })}
    />
  );
}
