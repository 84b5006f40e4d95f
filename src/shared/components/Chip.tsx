import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` for an optional choice, and `radio` for one among too many to segment. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  hue?: HueName;
}

export function Chip({
  title,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  hue = 'neutral',
}: ChipProps): ReactNode {
  const { palette } = useAppTheme();
  const playHaptic = useHaptics();
  const colors = isSelected
    ? { backgroundColor: palette.foreground, borderColor: palette.foreground }
    : { backgroundColor: palette.surface, borderColor: palette.outline };

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, colors]}
    >
      {icon && (
        <Icon name={icon} size={16} color={isSelected ? palette.inverse : palette[hue].fill} />
      )}
      <AppText variant="label" tone={isSelected ? 'inverse' : 'neutral'} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  title: { flexShrink: 1 },
});
