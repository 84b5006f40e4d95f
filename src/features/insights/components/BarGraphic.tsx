import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { useAnimatedValue } from '@/shared/hooks/useAnimatedValue';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

import type { ChartBar, ChartModel } from '../helpers/chartModel';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const COLUMN_WIDTH = 48;
const COLUMN_HEIGHT = 88;
/** Leaves room above the tallest value for the stroke of a goal line. */
const MAX_BAR_HEIGHT = 86;
const EMPTY_BAR_HEIGHT = 5;
const BAR_SHAPE = { x: 8, width: 32, rx: 10 };
/** The period divides `COLUMN_WIDTH`, so the lines of adjacent columns join evenly. */
export const GOAL_DASH_PATTERN = [3, 3];

interface BarGraphicProps {
  /** Undefined for a day without a value, which is drawn as an empty bar. */
  bar: ChartBar | undefined;
  /** The height of the goal line as a share of the plot. Undefined draws no line. */
  goalRatio: number | undefined;
  type: ChartModel['type'];
}

/** One column of a chart: a bar, and a dashed line at that day's goal. */
export function BarGraphic({ bar, goalRatio, type }: BarGraphicProps): ReactNode {
  const { palette } = useAppTheme();
  const hasValue = bar !== undefined && bar.value > 0;
  const barHeight = Math.max((bar?.valueRatio ?? 0) * MAX_BAR_HEIGHT, EMPTY_BAR_HEIGHT);
  const goalY = COLUMN_HEIGHT - (goalRatio ?? 0) * MAX_BAR_HEIGHT;
  const height = useAnimatedValue(barHeight);
  const animatedProps = useAnimatedProps(() => ({
    y: COLUMN_HEIGHT - height.get(),
    height: height.get(),
  }));

  return (
    <Svg
      width="100%"
      height={COLUMN_HEIGHT}
      viewBox={`0 0 ${COLUMN_WIDTH} ${COLUMN_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {goalRatio !== undefined && (
        <Line
          x1={0}
          x2={COLUMN_WIDTH}
          y1={goalY}
          y2={goalY}
          stroke={palette.secondary}
          strokeDasharray={GOAL_DASH_PATTERN}
        />
      )}
      <AnimatedRect
        {...BAR_SHAPE}
        fill={hasValue ? palette[type].fill : palette.outline}
        fillOpacity={hasValue && !bar.isGoalMet ? 0.55 : 1}
        animatedProps={animatedProps}
      />
      {bar?.isGoalMet && (
        <Path
          d={`M19 ${COLUMN_HEIGHT - 13}l3.5 3.5 6.5-7.5`}
          fill="none"
          stroke={palette.surface}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
