import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

interface AddWidgetStepsProps {
  platform: 'ios' | 'android';
}

export function AddWidgetSteps({ platform }: AddWidgetStepsProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const steps = t(`widgets.page.${platform}Steps`, { returnObjects: true });

  return (
    <Card style={styles.card}>
      {steps.map((text, index) => (
        <View key={text} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: palette.inset }]}>
            <AppText variant="label" maxScale={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
      <AppText variant="caption" tone="secondary">
        {t(`widgets.page.${platform}Note`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
});
