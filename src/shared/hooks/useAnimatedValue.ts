import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
  type WithSpringConfig,
} from 'react-native-reanimated';

import { useAppTheme } from '../providers/AppThemeProvider';

export const SETTLE_SPRING: WithSpringConfig = { duration: 350, dampingRatio: 1 };

/** Returns a shared value that springs to `target`, or jumps to it under Reduce Motion. */
export function useAnimatedValue(
  target: number,
  initialValue: number = target,
  spring: WithSpringConfig = SETTLE_SPRING,
): SharedValue<number> {
  const { isMotionReduced } = useAppTheme();
  const value = useSharedValue(isMotionReduced ? target : initialValue);
  useEffect(() => {
    value.set(isMotionReduced ? target : withSpring(target, spring));
  }, [value, target, spring, isMotionReduced]);
  return value;
}
