import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Placeholder } from '@/shared/components/Placeholder';

interface EmptyWeekProps {
  kind: 'firstDay' | 'thisWeek' | 'pastWeek';
}

export function EmptyWeek({ kind }: EmptyWeekProps): ReactNode {
  const { t } = useTranslation();
  const isPast = kind === 'pastWeek';
  return (
    <Placeholder
      icon="stats-chart"
      hue="water"
      title={t(`insights.empty.${kind}Title`)}
      message={t(`insights.empty.${kind}Message`)}
    >
      <Button
        title={t(isPast ? 'insights.empty.openHistory' : 'insights.empty.openToday')}
        onPress={() => router.navigate(isPast ? '/history' : '/')}
      />
    </Placeholder>
  );
}
