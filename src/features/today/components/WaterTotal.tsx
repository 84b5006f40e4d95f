import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import { AppText } from '@/shared/components/AppText';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { SPACE } from '@/shared/theme/metrics';
import { DIGIT_WIDTH_EM, TEXT_VARIANTS } from '@/shared/theme/typography';

/** Estimates the width of a formatted number. A separator is half as wide as a digit. */
function estimateHeroWidth(text: string): number {
  const digitCount = text.replace(/[.,\s]/g, '').length;
  return ((text.length + digitCount) / 2) * DIGIT_WIDTH_EM * TEXT_VARIANTS.hero.fontSize;
}

interface WaterTotalProps {
  summary: DaySummary;
}

/** The day's total, scaled down to stay on one line, above the goal. */
export function WaterTotal({ summary }: WaterTotalProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatVolume } = useFormatters();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const [width, setWidth] = useState(Infinity);
  const totalText = formatNumber(getDisplayedWaterTotal(summary, unit));

  return (
    // A hidden tab has a width of 0.
    <View accessible onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <AppText variant="heading" tone="secondary">
        {t('common.water')}
      </AppText>
      <AppText variant="hero" maxScale={width / estimateHeroWidth(totalText)}>
        {totalText}
      </AppText>
      <AppText tone="secondary" maxScale={1.6} style={styles.goal}>
        {t('today.ofGoal', { goal: formatVolume(summary.waterGoalMl, unit) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { marginTop: -SPACE.xs },
});
