import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LogType } from '@/domain/model';

export type IconName = keyof typeof Ionicons.glyphMap | 'capsule' | 'capsule-outline';

/** The icon of each log type. A log type is also the name of its hue. */
export const LOG_TYPE_ICONS: Record<LogType, IconName> = {
  water: 'water',
  protein: 'barbell',
  dose: 'capsule',
};

const CAPSULE_PATH = 'M4.6 13.2l8.6-8.6a4.38 4.38 0 0 1 6.2 6.2l-8.6 8.6a4.38 4.38 0 0 1-6.2-6.2Z';
const CAPSULE_LOWER_HALF_PATH = 'M4.6 13.2l4.3-4.3 6.2 6.2-4.3 4.3a4.38 4.38 0 0 1-6.2-6.2Z';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or row around an icon carries the label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      {name === 'capsule' || name === 'capsule-outline' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={CAPSULE_PATH} fill="none" stroke={color} strokeWidth={1.6} />
          <Path
            d={CAPSULE_LOWER_HALF_PATH}
            fill={name === 'capsule' ? color : 'none'}
            stroke={color}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} color={color} size={size} style={{ lineHeight: size }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
