import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { filterActiveSupplements } from '@/domain/supplements';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Group } from '@/shared/components/Group';
import { IconButton } from '@/shared/components/IconButton';
import { Placeholder } from '@/shared/components/Placeholder';
import { RowCard } from '@/shared/components/RowCard';
import { ScrollingTabPage } from '@/shared/components/ScrollingTabPage';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useTodaySummary } from '@/shared/hooks/useTodaySummary';

import { DoseProgressCard } from '../components/DoseProgressCard';
import { SupplementRow } from '../components/SupplementRow';

function openNewSupplement(): void {
  router.navigate('/supplement');
}

export function SupplementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const supplements = filterActiveSupplements(useStoreState((state) => state.supplements));
  const { day, dosesTaken, takenDoseCount, dueDoseCount } = useTodaySummary();

  return (
    <ScrollingTabPage
      title={t('common.supplements')}
      subtitle={formatDay(day, 'weekdayDayMonth')}
      headerActions={
        <IconButton
          icon="add"
          variant="solid"
          label={t('supplements.editor.addTitle')}
          onPress={openNewSupplement}
        />
      }
    >
      {supplements.length === 0 ? (
        <Placeholder
          icon="capsule"
          hue="dose"
          title={t('supplements.emptyTitle')}
          message={t('supplements.emptyMessage')}
        >
          <Button title={t('supplements.add')} icon="add" onPress={openNewSupplement} />
        </Placeholder>
      ) : (
        <>
          <DoseProgressCard takenCount={takenDoseCount} dueCount={dueDoseCount} />
          <Group title={t('supplements.listHeading')}>
            <RowCard>
              {supplements.map((supplement) => (
                <SupplementRow
                  key={supplement.id}
                  supplement={supplement}
                  takenCount={dosesTaken[supplement.id] ?? 0}
                />
              ))}
            </RowCard>
            <AppText variant="caption" tone="secondary" isCentered>
              {t('supplements.swipeHint')}
            </AppText>
          </Group>
        </>
      )}
    </ScrollingTabPage>
  );
}
