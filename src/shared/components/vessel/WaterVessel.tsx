import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useAppTheme } from '../../providers/AppThemeProvider';
import { PALETTES } from '../../theme/palette';
import { VESSEL_HEIGHT, VESSEL_WIDTH } from '../../theme/vesselGeometry';
import { Icon } from '../Icon';
import { Glass } from './Glass';
import { Liquid } from './Liquid';

const BADGE_SPRING = { duration: 500, dampingRatio: 0.55 };
/** Keeps the liquid's edges under the mask, where rounding cannot expose them. */
const LIQUID_INSET = 2;

interface WaterVesselProps {
  /** The share of the goal. 1 and above is full. */
  level: number;
  height: number;
  /** Defaults to the tumbler's own proportions. */
  width?: number;
  isGoalMet?: boolean;
  /** The colour behind the vessel. */
  background: 'page' | 'surface';
  /** Added to `level` while the user drags the surface. */
  dragLevel?: SharedValue<number>;
}

/** Decorative: the caller states the amounts. */
export function WaterVessel({
  level,
  height,
  width = (height * VESSEL_WIDTH) / VESSEL_HEIGHT,
  isGoalMet = false,
  background,
  dragLevel,
}: WaterVesselProps): ReactNode {
  const { palette } = useAppTheme();
  const hue = isGoalMet ? palette.success : palette.water;
  return (
    <View aria-hidden style={[styles.vessel, { width, height }]}>
      <View style={styles.liquidClip}>
        <Liquid width={width} height={height} level={level} dragLevel={dragLevel} hue={hue} />
      </View>
      <Glass width={width} height={height} hue={hue} maskColor={palette[background]} />
      {isGoalMet && <GoalBadge size={width * 0.36} />}
    </View>
  );
}

function GoalBadge({ size }: { size: number }): ReactNode {
  const scale = useAnimatedValue(1, 0, BADGE_SPRING);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View
      style={[styles.badge, { width: size, height: size, borderRadius: size }, scaleStyle]}
    >
      <Icon name="checkmark-sharp" size={size * 0.68} color={PALETTES.light.success.text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  vessel: { alignItems: 'center', justifyContent: 'center' },
  liquidClip: {
    position: 'absolute',
    top: 0,
    right: LIQUID_INSET,
    bottom: LIQUID_INSET,
    left: LIQUID_INSET,
    overflow: 'hidden',
  },
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#FFFFFFEB' },
});
