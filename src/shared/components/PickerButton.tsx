import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LabeledField } from './LabeledField';
import { Touchable } from './Touchable';
import { useAppTheme } from '../providers/AppThemeProvider';
import { FIELD_HEIGHT, RADIUS, SPACE } from '../theme/metrics';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled field that shows a value and opens its picker. */
export function PickerButton({
  label,
  valueText,
  icon,
  onPress,
  isInvalid = false,
  style,
}: PickerButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const borderColor = isInvalid ? palette.danger.text : palette.outline;
  return (
    <LabeledField label={label} style={style}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={onPress}
        style={[styles.button, { backgroundColor: palette.surface, borderColor }]}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name={icon} size={18} color={palette.secondary} />
      </Touchable>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.gap,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
