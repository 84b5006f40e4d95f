import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Wave } from './Wave';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useAppTheme } from '../../providers/AppThemeProvider';
import type { LiquidHue } from '../../theme/palette';
import {
  BUBBLES,
  FULL_LEVEL_Y,
  getSurfaceY,
  VESSEL_HEIGHT,
  VESSEL_WIDTH,
} from '../../theme/vesselGeometry';

const LEVEL_SPRING = { duration: 700, dampingRatio: 0.62 };
const WAVE_HEIGHT = 12;
/** Below this level the waves sink out of view, so an empty vessel shows no liquid. */
const MIN_VISIBLE_LEVEL = 0.01;

interface LiquidProps {
  width: number;
  height: number;
  level: number;
  /** Added to `level` while the user drags the surface. */
  dragLevel?: SharedValue<number>;
  hue: LiquidHue;
}

/** The liquid as a rectangle. `Glass` covers what lies outside the tumbler. */
export function Liquid({ width, height, level, dragLevel, hue }: LiquidProps): ReactNode {
  const { isMotionReduced } = useAppTheme();
  const gradientId = useId().replace(/\W/g, '');
  const animatedLevel = useAnimatedValue(Math.min(level, 1), 0, LEVEL_SPRING);
  const swell = useSharedValue(1);
  const scaleY = height / VESSEL_HEIGHT;

  useEffect(() => {
    if (isMotionReduced || level === 0) return;
    swell.set(withSequence(withTiming(2.1, { duration: 220 }), withTiming(1, { duration: 1500 })));
  }, [level, isMotionReduced, swell]);

  const surfaceStyle = useAnimatedStyle(() => {
    const shownLevel = animatedLevel.get() + (dragLevel?.get() ?? 0);
    const sinkRatio = Math.max(1 - shownLevel / MIN_VISIBLE_LEVEL, 0);
    const y = getSurfaceY(shownLevel) + WAVE_HEIGHT * (0.5 + sinkRatio);
    return { transform: [{ translateY: y * scaleY }] };
  });
  // A low level shows only the lighter part of the gradient, so the colour deepens as it rises.
  const depthStyle = useAnimatedStyle(() => {
    const shownLevel = animatedLevel.get() + (dragLevel?.get() ?? 0);
    return { transform: [{ scaleY: 0.2 + 0.8 * Math.min(Math.max(shownLevel, 0), 1) }] };
  });

  const wave = { width, swell, color: hue.highlight };
  const bodyHeight = VESSEL_HEIGHT - FULL_LEVEL_Y;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, surfaceStyle]}>
      <Wave
        {...wave}
        height={WAVE_HEIGHT * 1.35 * scaleY}
        opacity={0.45}
        periodMs={7000}
        direction="right"
      />
      <Wave {...wave} height={WAVE_HEIGHT * scaleY} opacity={1} periodMs={4600} direction="left" />
      <Animated.View style={[styles.body, depthStyle]}>
        <Svg width={width} height={bodyHeight * scaleY}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={hue.highlight} />
              <Stop offset={1} stopColor={hue.fill} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      <Svg width={width} height={height} style={styles.body}>
        {BUBBLES.map(({ x, y, radius }) => (
          <Circle
            key={y}
            cx={(x * width) / VESSEL_WIDTH}
            // Bubbles are measured from the surface, so they rise with it.
            cy={(VESSEL_HEIGHT - y) * scaleY}
            r={(radius * width) / VESSEL_WIDTH}
            fill="#FFFFFF"
            opacity={0.35}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top' },
});
