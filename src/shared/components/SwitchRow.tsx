import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { IconName } from './Icon';
import { ItemRow } from './ItemRow';
import { Touchable } from './Touchable';
import { useAnimatedValue } from '../hooks/useAnimatedValue';
import { useHaptics } from '../hooks/useHaptics';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS } from '../theme/metrics';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row for `RowCard` that is one switch, so the whole row is the touch target. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { palette } = useAppTheme();
  const playHaptic = useHaptics();
  const offset = useAnimatedValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function toggleSwitch(): void {
    onChange(!isOn);
    playHaptic('selection');
  }

  const trackColor = isOn ? palette.foreground : palette.neutral.fill;
  const track = (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: palette.surface }, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={toggleSwitch}
    >
      <ItemRow icon={icon} title={title} subtitle={subtitle} accessory={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
