import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../providers/AppThemeProvider';

/** Two periods, so that a shift by one period loops without a seam. */
const WAVE_PATH = 'M0 5Q25 -5 50 5T100 5T150 5T200 5V12H0Z';

interface WaveProps {
  /** The width of one period. */
  width: number;
  height: number;
  color: string;
  opacity: number;
  periodMs: number;
  direction: 'left' | 'right';
  /** Multiplies the height. */
  swell: SharedValue<number>;
}

/** A static SVG moved by view transforms, since Android redraws an SVG's bitmap on each change. */
export function Wave(props: WaveProps): ReactNode {
  const { width, height, color, opacity, periodMs, direction, swell } = props;
  const { isMotionReduced } = useAppTheme();
  const isDrifting = useIsFocused() && !isMotionReduced;
  const phase = useSharedValue(direction === 'left' ? 0 : 0.4);

  useEffect(() => {
    if (!isDrifting) return;
    const timing = withTiming(phase.get() + 1, { duration: periodMs, easing: Easing.linear });
    phase.set(withRepeat(timing, -1));
    return () => cancelAnimation(phase);
  }, [isDrifting, periodMs, phase]);

  const driftStyle = useAnimatedStyle(() => {
    const shift = direction === 'left' ? phase.get() % 1 : 1 - (phase.get() % 1);
    return { transform: [{ translateX: -shift * width }, { scaleY: swell.get() }] };
  });

  return (
    <Animated.View style={[styles.wave, { top: 1 - Math.floor(height), opacity }, driftStyle]}>
      <Svg width={width * 2} height={height} viewBox="0 0 200 12" preserveAspectRatio="none">
        <Path d={WAVE_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', left: 0, transformOrigin: 'bottom' },
});
