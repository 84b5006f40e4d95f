import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText, getToneColor, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAppTheme } from '../providers/AppThemeProvider';
import { FIELD_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** `solid` is a view's one main action, `tinted` any other, and `plain` an inline text action. */
  variant?: 'solid' | 'tinted' | 'plain';
  hue?: HueName;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The screen reader label, where `title` alone is ambiguous. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'solid',
  hue = 'neutral',
  icon,
  isCompact = false,
  isDisabled = false,
  label = title,
  style,
}: ButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const backgroundColor = { solid: palette[hue].text, tinted: palette[hue].tint, plain: undefined };
  const tone: Tone = variant === 'solid' ? 'inverse' : hue;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.base,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: backgroundColor[variant] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={getToneColor(palette, tone)} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        tone={tone}
        maxScale={1.7}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: FIELD_HEIGHT, paddingHorizontal: 20 },
  compact: { paddingHorizontal: SPACE.gap },
  title: { flexShrink: 1 },
});
