import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { toPercent } from '@/domain/arithmetic';
import { type DaySummary, getDisplayedWaterTotal } from '@/domain/daySummary';
import { WaterVessel } from '@/shared/components/vessel/WaterVessel';
import { SETTLE_SPRING } from '@/shared/hooks/useAnimatedValue';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { VESSEL_HEIGHT, VESSEL_WIDTH } from '@/shared/theme/vesselGeometry';
import { logWater } from '@/store/logActions';

import { PaceMark } from './PaceMark';
import type { PaceStatus } from '../helpers/waterStatus';

const COMMIT_DISTANCE = 44;
/** The share of the vessel by which a drag can lift the surface. */
const MAX_DRAG_LEVEL = 0.25;
/** How much taller than its own proportions the vessel grows to fill spare height. */
const MAX_STRETCH = 1.25;
const ASPECT_RATIO = VESSEL_WIDTH / VESSEL_HEIGHT;

interface SwipeVesselProps {
  summary: DaySummary;
  pace: PaceStatus;
}

/** The vessel, sized to its parent. An upward swipe logs the middle quick-add amount. */
export function SwipeVessel({ summary, pace }: SwipeVesselProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { formatNumber, formatVolume } = useFormatters();
  const playHaptic = useHaptics();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const amountMl = useStoreState((state) => state.profile.quickAddMl[1]);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const dragLevel = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);

  const width = Math.floor(Math.min(bounds.width, bounds.height * ASPECT_RATIO));
  const height = Math.floor(Math.min(bounds.height, (width / ASPECT_RATIO) * MAX_STRETCH));
  const level = summary.waterMl / summary.waterGoalMl;
  const addWater = (): void => void logWater(store, amountMl);

  const swipeGesture = Gesture.Pan()
    .withTestId('vessel-swipe')
    .activeOffsetY(-6)
    .failOffsetY(6)
    .onUpdate((event) => {
      const distance = Math.max(-event.translationY, 0);
      dragLevel.set(Math.min(distance / Math.max(height, 1), MAX_DRAG_LEVEL));
      if (distance >= COMMIT_DISTANCE && !isPastThreshold.get())
        scheduleOnRN(playHaptic, 'selection');
      isPastThreshold.set(distance >= COMMIT_DISTANCE);
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted && -event.translationY >= COMMIT_DISTANCE) scheduleOnRN(addWater);
      isPastThreshold.set(false);
      dragLevel.set(withSpring(0, SETTLE_SPRING));
    });

  return (
    <View style={styles.bounds} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <GestureDetector gesture={swipeGesture}>
        <View
          accessible
          role="progressbar"
          aria-label={t('common.water')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.min(toPercent(level), 100)}
          aria-valuetext={t('today.progress', {
            total: formatNumber(getDisplayedWaterTotal(summary, unit)),
            goal: formatVolume(summary.waterGoalMl, unit),
          })}
          accessibilityActions={[
            { name: 'add', label: t('today.addAmount', { amount: formatVolume(amountMl, unit) }) },
          ]}
          onAccessibilityAction={addWater}
        >
          <WaterVessel
            level={level}
            width={width}
            height={height}
            isGoalMet={summary.isWaterGoalMet}
            background="surface"
            dragLevel={dragLevel}
          />
          {'expectedMl' in pace && width > 0 && (
            <PaceMark
              level={pace.expectedMl / summary.waterGoalMl}
              isSubmerged={pace.deficitMl < 0}
              vesselWidth={width}
              vesselHeight={height}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
