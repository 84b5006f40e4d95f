import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayedWaterTotal } from '@/domain/daySummary';
import { calculateExpectedMl, PACE_DEFICIT_THRESHOLD_ML } from '@/domain/pace';
import type { Reminder } from '@/domain/reminders/reminder';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useTodaySummary } from '@/shared/hooks/useTodaySummary';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

import { PaceChart } from './PaceChart';
import { PaceLegend } from './PaceLegend';
import { createPaceChartModel } from '../helpers/paceChartModel';
import { useSmartStatus } from '../hooks/useSmartStatus';

interface SmartPaceCardProps {
  plan: readonly Reminder[];
}

/** Explains smart mode with today's intake, the even pace and the next reminder. */
export function SmartPaceCard({ plan }: SmartPaceCardProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const formatters = useFormatters();
  const profile = useStoreState((state) => state.profile);
  const nowMs = useStoreState((state) => state.nowMs);
  const summary = useTodaySummary();
  const { nextNudgeMs, statusText } = useSmartStatus(plan, summary);

  const { unitVolume } = profile;
  const model = createPaceChartModel({ hours: profile, summary, nowMs, nextNudgeMs });
  const hue = summary.isWaterGoalMet ? 'success' : 'water';
  const statusHue = summary.isWaterGoalMet ? 'success' : 'neutral';
  const threshold = formatters.formatDeficit(PACE_DEFICIT_THRESHOLD_ML, unitVolume);
  const expectedMl = calculateExpectedMl(profile, summary.waterGoalMl, toTimeOfDay(nowMs));
  const amounts = {
    intake: formatters.formatAmount(getDisplayedWaterTotal(summary, unitVolume), unitVolume),
    expected: formatters.formatVolume(expectedMl, unitVolume),
  };
  const times = {
    wakeTime: formatters.formatTimeOfDay(profile.wakeTime),
    sleepTime: formatters.formatTimeOfDay(profile.sleepTime),
  };

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{t('reminders.smart.title')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('reminders.smart.description', { threshold })}
        </AppText>
      </View>
      <View>
        <PaceLegend
          hue={hue}
          intakeLabel={t('reminders.chart.intake', amounts)}
          paceLabel={t('reminders.chart.pace', amounts)}
        />
        <PaceChart
          model={model}
          hue={hue}
          nudgeLabel={statusText}
          summary={t('reminders.chart.summary', { ...amounts, status: statusText })}
        />
        <View style={styles.axis}>
          {[model.startsAt, model.endsAt].map((bound) => (
            <AppText key={bound} variant="caption" tone="secondary" maxScale={1.2}>
              {t(`reminders.chart.${bound}`, times)}
            </AppText>
          ))}
        </View>
      </View>
      {!model.nudgePoint && (
        <View aria-hidden style={[styles.status, { backgroundColor: palette[statusHue].tint }]}>
          <AppText variant="captionStrong" tone={statusHue} isCentered>
            {statusText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  status: { paddingHorizontal: SPACE.gap, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
});
