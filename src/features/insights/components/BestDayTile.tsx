import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/domain/model';
import { useFormatters } from '@/shared/hooks/useFormatters';

import { StatTile } from './StatTile';

interface BestDayTileProps {
  day: DayKey;
}

export function BestDayTile({ day }: BestDayTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const title = t('insights.bestDay');
  return (
    <StatTile
      icon="trophy"
      hue="success"
      value={formatDay(day, 'shortWeekday')}
      title={title}
      label={t('insights.figureLabel', { title, value: formatDay(day, 'weekday') })}
    />
  );
}
