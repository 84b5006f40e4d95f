import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, type Tone } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { WaterVessel } from '@/shared/components/vessel/WaterVessel';
import type { WidgetFace } from '@/shared/helpers/describeWidget';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/shared/theme/metrics';
import type { TextVariant } from '@/shared/theme/typography';

interface WidgetIllustrationProps {
  size: 'small' | 'medium';
  face: WidgetFace;
}

interface LineProps {
  text: string;
  variant?: TextVariant;
  tone?: Tone;
}

function Line({ text, variant = 'caption', tone = 'secondary' }: LineProps): ReactNode {
  return (
    <AppText variant={variant} tone={tone} maxScale={1} numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </AppText>
  );
}

/** A picture of a widget with today's figures. A widget's own views cannot render inside the app. */
export function WidgetIllustration({ size, face }: WidgetIllustrationProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const isMedium = size === 'medium';

  const vessel = (
    <WaterVessel
      level={face.level}
      isGoalMet={face.isGoalMet}
      height={isMedium ? 116 : 70}
      background="surface"
    />
  );
  const buttons = (
    <View style={styles.buttons}>
      {face.buttons.map(({ title, titleWithUnit }, index) => (
        <View key={index} style={[styles.button, { backgroundColor: palette.water.tint }]}>
          <Line text={isMedium ? titleWithUnit : title} variant="label" tone="water" />
        </View>
      ))}
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.page.previewLabel', {
        size: t(`widgets.page.${size}`),
        progress: face.label,
      })}
      style={[styles.widget, styles[size], { backgroundColor: palette.surface }]}
    >
      {isMedium ? (
        <>
          {vessel}
          <View style={styles.column}>
            <View>
              <Line text={face.total} variant="tabTitle" tone="neutral" />
              <Line text={t('widgets.face.pair', { first: face.goal, second: face.percent })} />
              <Line text={face.lastDrink} />
              <View style={[styles.undo, { backgroundColor: palette.inset }]}>
                <Icon name="arrow-undo" size={17} color={palette.foreground} />
              </View>
            </View>
            {buttons}
          </View>
        </>
      ) : (
        <>
          <View style={styles.row}>
            {vessel}
            <View style={styles.figures}>
              <Line text={face.total} variant="figure" tone="neutral" />
              <Line text={face.goal} />
              <Line
                text={face.percent}
                variant="captionStrong"
                tone={face.isGoalMet ? 'success' : 'water'}
              />
            </View>
          </View>
          {buttons}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { padding: SPACE.gap, gap: SPACE.gap, borderRadius: RADIUS.card },
  medium: { flexDirection: 'row', alignItems: 'center' },
  small: { width: 158 },
  column: { flex: 1, gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  figures: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  undo: {
    position: 'absolute',
    right: 0,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
