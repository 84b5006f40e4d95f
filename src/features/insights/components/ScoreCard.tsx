import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPercent } from '@/domain/arithmetic';
import type { DaySummary } from '@/domain/daySummary';
import { calculateScoreParts, calculateWeeklyScore } from '@/domain/score';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

import { LabeledBar } from './LabeledBar';

interface ScoreCardProps {
  days: DaySummary[];
}

/** The week's score, and each part that counted towards it. */
export function ScoreCard({ days }: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const score = calculateWeeklyScore(days);

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <View accessible role="group" aria-label={t('insights.scoreLabel', { score })}>
        <ProgressRing progress={score / 100} hue="success" size={116} strokeWidth={12}>
          <AppText variant="hero" maxScale={1} style={styles.score}>
            {score}
          </AppText>
          <AppText variant="caption" tone="secondary" maxScale={1.3}>
            {t('insights.score')}
          </AppText>
        </ProgressRing>
      </View>
      <View style={[styles.parts, !isLargeText && styles.partsInRow]}>
        {calculateScoreParts(days).map(({ type, ratio }) => {
          const title = t(`insights.part.${type}`);
          const value = t('insights.percent', { percent: toPercent(ratio) });
          return (
            <LabeledBar
              key={type}
              title={title}
              value={value}
              label={t('insights.figureLabel', { title, value })}
              progress={ratio}
              hue={type}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 20 },
  row: { flexDirection: 'row' },
  // Small enough for "100" to fit inside the ring.
  score: { fontSize: 36, lineHeight: 42 },
  parts: { alignSelf: 'stretch', justifyContent: 'center', gap: SPACE.sm },
  partsInRow: { flex: 1 },
});
