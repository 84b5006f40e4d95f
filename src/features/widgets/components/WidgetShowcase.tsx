import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import type { WidgetFace } from '@/shared/helpers/describeWidget';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

import { WidgetIllustration } from './WidgetIllustration';

interface WidgetShowcaseProps {
  face: WidgetFace;
}

/** Both sizes, on a ground that suggests a wallpaper. */
export function WidgetShowcase({ face }: WidgetShowcaseProps): ReactNode {
  const { t } = useTranslation();
  const { palette, isLargeText } = useAppTheme();

  return (
    <View style={[styles.showcase, { backgroundColor: `${palette.water.fill}38` }]}>
      <WidgetIllustration size="medium" face={face} />
      <View style={[styles.row, isLargeText && styles.stackedRow]}>
        <WidgetIllustration size="small" face={face} />
        <View style={!isLargeText && styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {t('widgets.page.heading')}
          </AppText>
          <AppText variant="caption">{t('widgets.page.introduction')}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { gap: SPACE.gap, padding: SPACE.gap, borderRadius: RADIUS.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flex: 1, gap: SPACE.xs },
});
