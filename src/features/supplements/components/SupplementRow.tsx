import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { Supplement } from '@/domain/model';
import { AppText } from '@/shared/components/AppText';
import { DoseRing } from '@/shared/components/DoseRing';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { SPACE } from '@/shared/theme/metrics';
import { deleteLatestDose } from '@/store/supplementActions';

import { SwipeRow } from './SwipeRow';
import { useConfirmedDose } from '../hooks/useConfirmedDose';

interface SupplementRowProps {
  supplement: Supplement;
  takenCount: number;
}

export function SupplementRow({ supplement, takenCount }: SupplementRowProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { isLargeText } = useAppTheme();
  const { formatDose, formatTimeOfDay } = useFormatters();
  const playHaptic = useHaptics();
  const { takeDose, extraDoseDialog } = useConfirmedDose(supplement);
  const { id, name, dosesPerDay, windowStart, windowEnd } = supplement;
  const isComplete = takenCount >= dosesPerDay;
  const doseText = `${formatDose(supplement)} · `;
  const windowText = `${formatTimeOfDay(windowStart)}–${formatTimeOfDay(windowEnd)}`;

  function undoDose(): void {
    if (!deleteLatestDose(store, id)) playHaptic('light');
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'take') takeDose();
    if (nativeEvent.actionName === 'undo') undoDose();
  }

  const count = (
    <AppText variant="bodyStrong" tone={isComplete ? 'success' : 'neutral'}>
      {`${takenCount}/${dosesPerDay}`}
    </AppText>
  );
  return (
    <>
      <SwipeRow
        gestureId={`swipe-${name}`}
        canUndo={takenCount > 0}
        onSwipeRight={takeDose}
        onSwipeLeft={undoDose}
      >
        <View style={styles.row}>
          <Touchable
            label={[
              name,
              doseText + windowText,
              t('supplements.takenOfDue', { taken: takenCount, due: dosesPerDay }),
            ].join(', ')}
            accessibilityHint={t('supplements.editHint')}
            accessibilityActions={[
              { name: 'take', label: t('supplements.takeAction') },
              { name: 'undo', label: t('supplements.undoAction') },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => router.navigate({ pathname: '/supplement', params: { id } })}
            style={styles.summary}
          >
            {!isLargeText && (
              <DoseRing
                takenCount={takenCount}
                dueCount={dosesPerDay}
                size={44}
                strokeWidth={4.5}
              />
            )}
            <View style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <View style={styles.details}>
                <AppText variant="caption" tone="secondary">
                  {doseText}
                </AppText>
                <AppText variant="caption" tone="secondary">
                  {windowText}
                </AppText>
              </View>
              {isLargeText && count}
            </View>
            {!isLargeText && count}
          </Touchable>
          <IconButton
            icon="add"
            variant="tinted"
            hue={isComplete ? 'neutral' : 'dose'}
            label={t('supplements.takeLabel', { name })}
            onPress={takeDose}
          />
        </View>
      </SwipeRow>
      {extraDoseDialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACE.gutter },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingLeft: SPACE.gutter,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  // The window moves to the next line whole.
  details: { flexDirection: 'row', flexWrap: 'wrap' },
});
