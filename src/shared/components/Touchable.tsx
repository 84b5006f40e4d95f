import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a minimum size, and pressed and disabled states. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
