import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/hooks/useFormatters';

import { StatTile } from './StatTile';

/** From this count on, "days" no longer fits beside the number and moves to the title. */
const LONG_STREAK_DAY_COUNT = 100;

interface StreakTileProps {
  dayCount: number;
  isFullWidth?: boolean;
}

export function StreakTile({ dayCount, isFullWidth }: StreakTileProps): ReactNode {
  const { t } = useTranslation();
  const days = useFormatters().formatNumber(dayCount);
  const value = t('insights.streak.days', { count: dayCount, days });
  const isLong = dayCount >= LONG_STREAK_DAY_COUNT;
  return (
    <StatTile
      icon="flame"
      hue={dayCount > 0 ? 'protein' : 'neutral'}
      value={isLong ? days : value}
      title={t(isLong ? 'insights.streak.longTitle' : 'insights.streak.title')}
      label={t('insights.streak.label', { value })}
      isFullWidth={isFullWidth}
    />
  );
}
