import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '@/domain/arithmetic';

import { useAnimatedValue } from '../hooks/useAnimatedValue';
import { useAppTheme } from '../providers/AppThemeProvider';
import type { HueName } from '../theme/palette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  hue: HueName;
  size: number;
  strokeWidth: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

/** Decorative: the text beside a ring states its value. */
export function ProgressRing({
  progress,
  hue,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const { palette } = useAppTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = useAnimatedValue(circumference * (1 - clamp(progress, 0, 1)));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette[hue].tint} />
          <AnimatedCircle
            {...circle}
            stroke={palette[hue].fill}
            // A round cap would draw a dot at 0.
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
