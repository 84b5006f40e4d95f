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
import { WaterDetails } from './WaterDetails';
import { WaterTotal } from './WaterTotal';
import { getPaceStatus } from '../helpers/waterStatus';

interface WaterCardProps {
  summary: DaySummary;
}

export function WaterCard({ summary }: WaterCardProps): ReactNode {
  const { isLargeText } = useAppTheme();
  const profile = useStoreState((state) => state.profile);
  const time = useStoreState((state) => toTimeOfDay(state.nowMs));
  const pace = getPaceStatus(summary, profile, time);
  const details = <WaterDetails summary={summary} pace={pace} />;

  // With large text the details move below the amounts, which then stay in view.
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <View style={styles.vesselColumn}>
          <SwipeVessel summary={summary} pace={pace} />
        </View>
        <View style={[styles.figuresColumn, isLargeText && styles.wideFiguresColumn]}>
          <WaterTotal summary={summary} />
          {!isLargeText && details}
        </View>
      </View>
      <QuickAddRow />
      {isLargeText && details}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.gutter },
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACE.gutter },
  vesselColumn: { flex: 1, minHeight: 170 },
  figuresColumn: { width: '43%', minWidth: 120, justifyContent: 'center', gap: 10 },
  wideFiguresColumn: { width: '57%' },
});
