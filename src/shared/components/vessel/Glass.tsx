import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../providers/AppThemeProvider';
import type { LiquidHue } from '../../theme/palette';
import {
  GLASS_PATH,
  GRADUATIONS_PATH,
  INTERIOR_PATH,
  REFLECTION_PATH,
  VESSEL_HEIGHT,
  VESSEL_WIDTH,
} from '../../theme/vesselGeometry';

const MASK_PATH = `M0 0H${VESSEL_WIDTH}V${VESSEL_HEIGHT}H0Z${INTERIOR_PATH}`;

interface GlassProps {
  width: number;
  height: number;
  hue: LiquidHue;
  /** The colour behind the vessel, painted over the liquid outside the tumbler. */
  maskColor: string;
}

export function Glass({ width, height, hue, maskColor }: GlassProps): ReactNode {
  const { scheme } = useAppTheme();
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${VESSEL_WIDTH} ${VESSEL_HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d={MASK_PATH} fill={maskColor} fillRule="evenodd" />
      <Path
        d={GLASS_PATH}
        fill={hue.fill}
        fillOpacity={0.08}
        stroke={hue.highlight}
        strokeOpacity={0.55}
        strokeWidth={2.5}
      />
      <Path
        d={REFLECTION_PATH}
        stroke="#FFFFFF"
        strokeOpacity={scheme === 'dark' ? 0.2 : 0.42}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d={GRADUATIONS_PATH}
        stroke={hue.text}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
