import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { useAppTheme } from '../providers/AppThemeProvider';

/** More segments than this would be too short to read, so the ring becomes continuous. */
const MAX_SEGMENT_COUNT = 8;

interface DoseRingProps {
  takenCount: number;
  dueCount: number;
  size: number;
  strokeWidth: number;
}

/** One segment for each dose due, closing into a green ring when all are taken. */
export function DoseRing({ takenCount, dueCount, size, strokeWidth }: DoseRingProps): ReactNode {
  const { palette } = useAppTheme();
  const isComplete = dueCount > 0 && takenCount >= dueCount;
  const hue = isComplete ? 'success' : 'dose';
  const icon = (
    <Icon
      name={isComplete ? 'checkmark-sharp' : 'capsule'}
      size={size * 0.42}
      color={palette[hue].fill}
    />
  );

  if (isComplete || dueCount < 2 || dueCount > MAX_SEGMENT_COUNT) {
    const progress = dueCount === 0 ? 0 : takenCount / dueCount;
    return (
      <ProgressRing progress={progress} hue={hue} size={size} strokeWidth={strokeWidth}>
        {icon}
      </ProgressRing>
    );
  }

  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const gapLength = strokeWidth * 1.6;
  const arcLength = circumference / dueCount - gapLength;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          {Array.from({ length: dueCount }, (_, index) => (
            <Circle
              key={index}
              cx={size / 2}
              cy={size / 2}
              r={radius}
              fill="none"
              stroke={index < takenCount ? palette.dose.fill : palette.dose.tint}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference - arcLength]}
              strokeDashoffset={circumference * (1 - index / dueCount) - gapLength / 2}
            />
          ))}
        </Svg>
      </View>
      {icon}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
