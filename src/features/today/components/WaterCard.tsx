import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '@/domain/daySummary';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { Card } from '@/shared/components/Card';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

import { QuickAddRow } from './QuickAddRow';
import { SwipeVessel } from './SwipeVessel';
import { WaterFigures } from './WaterFigures';
import { getPaceStatus } from '../helpers/waterStatus';

interface WaterCardProps {
  summary: DaySummary;
}

export function WaterCard({ summary }: WaterCardProps): ReactNode {
  const { isLargeText } = useAppTheme();
  const profile = useStoreState((state) => state.profile);
  const time = useStoreState((state) => toTimeOfDay(state.nowMs));
  const pace = getPaceStatus(summary, profile, time);
  const vessel = <SwipeVessel summary={summary} pace={pace} />;
  const figures = <WaterFigures summary={summary} pace={pace} />;

  // Large text needs the full width. The amounts then precede the figures, to stay in view.
  if (isLargeText) {
    return (
      <Card style={styles.card}>
        <View style={styles.stackedVessel}>{vessel}</View>
        <QuickAddRow />
        {figures}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <View style={styles.vesselColumn}>{vessel}</View>
        <View style={styles.figuresColumn}>{figures}</View>
      </View>
      <QuickAddRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.gutter },
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACE.gutter },
  vesselColumn: { flex: 11 },
  figuresColumn: { flex: 9, minWidth: 120, justifyContent: 'center' },
  stackedVessel: { flexGrow: 1, minHeight: 180 },
});
