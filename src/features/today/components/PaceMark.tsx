import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS } from '@/shared/theme/metrics';
import { getSurfaceY, VESSEL_HEIGHT } from '@/shared/theme/vesselGeometry';

const MARK_HEIGHT = 22;

interface PaceMarkProps {
  /** The expected share of the goal. */
  level: number;
  isSubmerged: boolean;
  vesselWidth: number;
  vesselHeight: number;
}

export function PaceMark({
  level,
  isSubmerged,
  vesselWidth,
  vesselHeight,
}: PaceMarkProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const top = (getSurfaceY(level) * vesselHeight) / VESSEL_HEIGHT - MARK_HEIGHT / 2;
  // The tumbler narrows towards its base, and rounds off over the lowest tenth.
  const lineWidth = vesselWidth * (0.68 + 0.17 * level) * Math.min(0.7 + level * 3, 1);

  return (
    <View aria-hidden style={[styles.mark, { top, width: vesselWidth }]}>
      <View style={styles.line}>
        <Svg width={lineWidth} height={4}>
          <Line
            x1={2}
            y1={2}
            x2={lineWidth}
            y2={2}
            stroke={isSubmerged ? '#FFFFFF' : palette.water.text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[0.5, 6]}
          />
        </Svg>
      </View>
      <View style={[styles.label, { backgroundColor: palette.surface }]}>
        <AppText variant="tabLabel" tone="water">
          {t('today.pace.mark')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    height: MARK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute' },
  label: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill },
});
