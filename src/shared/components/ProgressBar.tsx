import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '@/domain/arithmetic';

import { useAnimatedValue } from '../hooks/useAnimatedValue';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  hue: HueName;
  height?: number;
}

/** Decorative: the text beside a bar states its value. */
export function ProgressBar({ progress, hue, height = 8 }: ProgressBarProps): ReactNode {
  const { palette } = useAppTheme();
  const percent = useAnimatedValue(clamp(progress, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: palette[hue].tint }]}>
      <Animated.View style={[styles.fill, { backgroundColor: palette[hue].fill }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
