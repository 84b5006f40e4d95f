import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Tally } from '@/shared/components/Tally';
import { SPACE } from '@/shared/theme/metrics';

/** More doses than this share one bar. */
const MAX_SEGMENT_COUNT = 12;

interface DoseProgressCardProps {
  takenCount: number;
  dueCount: number;
}

export function DoseProgressCard({ takenCount, dueCount }: DoseProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = takenCount === dueCount;
  const segmentProgresses =
    dueCount > MAX_SEGMENT_COUNT
      ? [takenCount / dueCount]
      : Array.from({ length: dueCount }, (_, index) => (index < takenCount ? 1 : 0));

  return (
    <Card accessible style={styles.card}>
      <View style={styles.figures}>
        <Tally
          current={String(takenCount)}
          target={t('supplements.dosesTaken', { count: dueCount })}
        />
        <AppText variant="captionStrong" tone={isComplete ? 'success' : 'secondary'}>
          {isComplete
            ? t('supplements.allTaken')
            : t('supplements.toGo', { count: dueCount - takenCount })}
        </AppText>
      </View>
      <View style={styles.segments}>
        {segmentProgresses.map((progress, index) => (
          <View key={index} style={styles.segment}>
            <ProgressBar progress={progress} hue={isComplete ? 'success' : 'dose'} height={10} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  segments: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1 },
});
