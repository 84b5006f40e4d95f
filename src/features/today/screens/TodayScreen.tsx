import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/shared/components/RowCard';
import { ScrollingTabPage } from '@/shared/components/ScrollingTabPage';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useTodaySummary } from '@/shared/hooks/useTodaySummary';

import { DoseRow } from '../components/DoseRow';
import { ProteinRow } from '../components/ProteinRow';
import { TodayActions } from '../components/TodayActions';
import { WaterCard } from '../components/WaterCard';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const summary = useTodaySummary();

  return (
    <ScrollingTabPage
      title={t('common.today')}
      subtitle={formatDay(summary.day, 'weekdayDayMonth')}
      headerActions={<TodayActions />}
    >
      <WaterCard summary={summary} />
      <RowCard>
        {summary.proteinGoalG > 0 && <ProteinRow summary={summary} />}
        <DoseRow summary={summary} />
      </RowCard>
    </ScrollingTabPage>
  );
}
