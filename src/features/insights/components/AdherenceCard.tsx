import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateSum } from '@/domain/arithmetic';
import type { DaySummary } from '@/domain/daySummary';
import { calculateAdherence } from '@/domain/score';
import { Card } from '@/shared/components/Card';
import { getSupplementName } from '@/shared/helpers/describeLogChange';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { SPACE } from '@/shared/theme/metrics';

import { CardFigure } from './CardFigure';
import { LabeledBar } from './LabeledBar';

interface AdherenceCardProps {
  days: DaySummary[];
}

/** Doses taken against doses due, by supplement. Absent when no dose was due. */
export function AdherenceCard({ days }: AdherenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const supplements = useStoreState((state) => state.supplements);
  const entries = calculateAdherence(days);
  if (entries.length === 0) return null;

  const takenTotal = calculateSum(entries.map((entry) => entry.takenCount));
  const dueTotal = calculateSum(entries.map((entry) => entry.dueCount));
  return (
    <Card style={styles.card}>
      <CardFigure
        caption={t('insights.adherence.title')}
        value={formatNumber(takenTotal)}
        suffix={t('insights.adherence.total', { due: formatNumber(dueTotal) })}
        label={t('insights.adherence.label', {
          name: t('common.supplements'),
          taken: takenTotal,
          count: dueTotal,
        })}
      />
      {entries.map(({ supplementId, takenCount, dueCount }) => {
        const name = getSupplementName(supplements, supplementId);
        return (
          <LabeledBar
            key={supplementId}
            title={name}
            value={t('insights.adherence.fraction', { taken: takenCount, due: dueCount })}
            label={t('insights.adherence.label', { name, taken: takenCount, count: dueCount })}
            progress={takenCount / dueCount}
            hue="dose"
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap, paddingBottom: 20 },
});
