import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

const COMMIT_DISTANCE = 80;
/** The share of a left drag that the row follows when there is nothing to undo. */
const RESISTANCE = 0.25;
const RETURN_SPRING = { duration: 400, dampingRatio: 1 };

interface SwipeRowProps {
  gestureId: string;
  canUndo: boolean;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
}

/** A row that follows the finger, reveals Take or Undo, and commits past a threshold. */
export function SwipeRow(props: SwipeRowProps): ReactNode {
  const { gestureId, canUndo, onSwipeRight, onSwipeLeft, children } = props;
  const { t } = useTranslation();
  const { palette, isMotionReduced } = useAppTheme();
  const playHaptic = useHaptics();
  const offset = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const newOffset = translationX < 0 && !canUndo ? translationX * RESISTANCE : translationX;
      const hasCrossedThreshold =
        Math.abs(newOffset) >= COMMIT_DISTANCE && Math.abs(offset.get()) < COMMIT_DISTANCE;
      if (hasCrossedThreshold) scheduleOnRN(playHaptic, 'selection');
      offset.set(newOffset);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= COMMIT_DISTANCE) scheduleOnRN(onSwipeRight);
      if (isCompleted && translationX <= -COMMIT_DISTANCE) scheduleOnRN(onSwipeLeft);
      offset.set(isMotionReduced ? 0 : withSpring(0, RETURN_SPRING));
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    borderRadius: Math.min(Math.abs(offset.get()), RADIUS.tile),
  }));
  const takeStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0.5 ? 1 : 0 }));
  const undoStyle = useAnimatedStyle(() => ({ opacity: offset.get() < -0.5 ? 1 : 0 }));
  const undoColor = canUndo ? palette.secondary : palette.inset;

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.action, { backgroundColor: palette.dose.text }, takeStyle]}
      >
        <ActionLabel icon="checkmark" title={t('supplements.take')} />
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.action, styles.undo, { backgroundColor: undoColor }, undoStyle]}
      >
        {canUndo && <ActionLabel icon="arrow-undo" title={t('common.undo')} />}
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: palette.surface }, rowStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function ActionLabel({ icon, title }: { icon: IconName; title: string }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <>
      <Icon name={icon} size={18} color={palette.inverse} />
      <AppText variant="label" tone="inverse" maxScale={1.3}>
        {title}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
  },
  undo: { justifyContent: 'flex-end' },
});
