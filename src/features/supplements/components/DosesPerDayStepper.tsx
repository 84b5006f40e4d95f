import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { DOSES_PER_DAY_LIMITS } from '@/domain/limits';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { SPACE } from '@/shared/theme/metrics';

interface DosesPerDayStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function DosesPerDayStepper({ value, onChange }: DosesPerDayStepperProps): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const label = t('supplements.editor.dosesPerDay');

  function stepValue(delta: number): void {
    playHaptic('selection');
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(String(value + delta));
  }

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" maxScale={1.6} style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { label })}
        isDisabled={value <= DOSES_PER_DAY_LIMITS.min}
        onPress={() => stepValue(-1)}
      />
      <AppText variant="figure">{value}</AppText>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { label })}
        isDisabled={value >= DOSES_PER_DAY_LIMITS.max}
        onPress={() => stepValue(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingVertical: 10 },
  label: { flex: 1 },
});
