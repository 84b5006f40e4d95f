import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

import type { ChartPoint, PaceChartModel } from '../helpers/paceChartModel';

const HEIGHT = 124;
/** Keeps the markers inside the drawing area. */
const INSET = 8;
const MAX_LABEL_WIDTH = 128;
const LABEL_HEIGHT = 20;
/** The distance from the centre of the nudge marker to its label. */
const LABEL_OFFSET = 10;
/** Left of this share of the width, the pace line is lower than a label on the baseline. */
const MIN_LABEL_X = 0.24;
const BASELINE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
];

interface PaceChartProps {
  model: PaceChartModel;
  hue: 'water' | 'success';
  /** Drawn beside `model.nudgePoint`. */
  nudgeLabel: string;
  /** What a screen reader says in place of the chart. */
  summary: string;
}

export function PaceChart({ model, hue, nudgeLabel, summary }: PaceChartProps): ReactNode {
  const { palette } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { paceLine, intakeLine, currentPoint, nudgePoint } = model;
  const { fill, tint, text } = palette[hue];

  const toX = ({ x }: ChartPoint): number => INSET + x * (width - 2 * INSET);
  const toY = ({ y }: ChartPoint): number => HEIGHT - INSET - y * (HEIGHT - 2 * INSET);
  const toPoints = (points: ChartPoint[]): string =>
    points.map((point) => `${toX(point)},${toY(point)}`).join(' ');

  /** The space below and to the right of the marker is free, except at the chart's edges. */
  function getLabelPosition(point: ChartPoint): TextStyle {
    const [x, y] = [toX(point), toY(point)];
    const maxTop = HEIGHT - INSET - LABEL_HEIGHT;
    const fitsBelow = y + LABEL_OFFSET <= maxTop;
    const left = fitsBelow ? x : Math.max(x + LABEL_OFFSET, width * MIN_LABEL_X);
    if (left + MAX_LABEL_WIDTH <= width) return { left, top: Math.min(y + LABEL_OFFSET, maxTop) };
    return { right: 0, top: fitsBelow ? y + LABEL_OFFSET : y - LABEL_OFFSET - LABEL_HEIGHT };
  }

  return (
    <View
      role="img"
      accessible
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Polyline points={toPoints(BASELINE)} stroke={palette.outline} />
          <Polygon points={toPoints([...intakeLine, { x: currentPoint.x, y: 0 }])} fill={tint} />
          <Polyline
            points={toPoints(paceLine)}
            stroke={palette.secondary}
            strokeWidth={2}
            strokeDasharray={[0.5, 6]}
          />
          <Polyline points={toPoints(intakeLine)} stroke={fill} strokeWidth={3} />
          {nudgePoint && (
            <Polyline
              points={toPoints([currentPoint, nudgePoint])}
              stroke={fill}
              strokeWidth={2}
              strokeDasharray={[3, 6]}
            />
          )}
          <Circle cx={toX(currentPoint)} cy={toY(currentPoint)} r={5} fill={fill} />
          {nudgePoint && (
            <Circle
              cx={toX(nudgePoint)}
              cy={toY(nudgePoint)}
              r={5.5}
              fill={palette.surface}
              stroke={text}
              strokeWidth={2.5}
            />
          )}
        </Svg>
      )}
      {width > 0 && nudgePoint && (
        <AppText
          variant="captionStrong"
          tone={hue}
          maxScale={1.1}
          style={[styles.label, getLabelPosition(nudgePoint)]}
        >
          {nudgeLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: { position: 'absolute' },
});
