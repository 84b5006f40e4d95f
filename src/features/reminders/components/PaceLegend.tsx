import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

interface PaceLegendProps {
  hue: 'water' | 'success';
  intakeLabel: string;
  paceLabel: string;
}

/** Names the two lines of `PaceChart`, whose spoken summary repeats these labels. */
export function PaceLegend({ hue, intakeLabel, paceLabel }: PaceLegendProps): ReactNode {
  const { palette } = useAppTheme();
  const entries = [
    { label: intakeLabel, stroke: { stroke: palette[hue].fill, strokeWidth: 3 } },
    {
      label: paceLabel,
      stroke: { stroke: palette.secondary, strokeWidth: 2, strokeDasharray: [0.5, 6] },
    },
  ];

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, stroke }) => (
        <View key={label} style={styles.entry}>
          <Svg width={18} height={4}>
            <Line x1={2} y1={2} x2={16} y2={2} strokeLinecap="round" {...stroke} />
          </Svg>
          <AppText variant="captionStrong" tone="secondary" maxScale={1.5}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gutter },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
