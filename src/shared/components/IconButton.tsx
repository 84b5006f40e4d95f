import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'plain';
  hue?: HueName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  hue = 'neutral',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const backgroundColor = { solid: palette[hue].text, tinted: palette[hue].tint, plain: undefined };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: backgroundColor[variant] }]}
    >
      <Icon
        name={icon}
        size={23}
        color={variant === 'solid' ? palette.inverse : palette[hue].text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
