import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { WakingHours } from '@/domain/pace';
import { countMinutesBetween, MINUTES_PER_DAY, toMinuteOfDay } from '@/domain/timeOfDay';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

const SIZE = 224;
const STROKE_WIDTH = 34;
const MARKER_SIZE = 28;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Returns the clockwise angle from three o'clock, in radians. Noon is at the top. */
function toAngle(minuteOfDay: number): number {
  return (minuteOfDay / MINUTES_PER_DAY + 0.25) * 2 * Math.PI;
}

interface DayDialProps {
  hours: WakingHours;
}

/** The waking hours as an arc on a 24-hour dial. */
export function DayDial({ hours }: DayDialProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const wakeMinute = toMinuteOfDay(hours.wakeTime);
  const sleepMinute = toMinuteOfDay(hours.sleepTime);
  const awakeMinutes = countMinutesBetween(wakeMinute, sleepMinute);
  const duration = { hours: Math.floor(awakeMinutes / 60), minutes: awakeMinutes % 60 };

  return (
    <View accessible style={styles.dial}>
      <View style={[styles.ring, { transform: [{ rotate: `${toAngle(wakeMinute)}rad` }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.outline} />
          <Circle
            {...RING}
            stroke={palette.water.fill}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * awakeMinutes) / MINUTES_PER_DAY, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Marker icon="sunny" minuteOfDay={wakeMinute} />
      <Marker icon="moon" minuteOfDay={sleepMinute} />
      <AppText variant={duration.minutes === 0 ? 'hero' : 'title'} maxScale={1.1}>
        {t(
          duration.minutes === 0
            ? 'onboarding.hours.duration'
            : 'onboarding.hours.durationWithMinutes',
          duration,
        )}
      </AppText>
      <AppText tone="secondary" maxScale={1.3}>
        {t('onboarding.hours.awake')}
      </AppText>
    </View>
  );
}

function Marker({ icon, minuteOfDay }: { icon: IconName; minuteOfDay: number }): ReactNode {
  const { palette } = useAppTheme();
  const angle = toAngle(minuteOfDay);
  const transform = [
    { translateX: RING_RADIUS * Math.cos(angle) },
    { translateY: RING_RADIUS * Math.sin(angle) },
  ];
  return (
    <View style={[styles.marker, { backgroundColor: palette.surface, transform }]}>
      <Icon name={icon} size={16} color={palette.water.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    marginVertical: SPACE.gap,
  },
  ring: { position: 'absolute' },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
  },
});
