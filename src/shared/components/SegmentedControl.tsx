import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Highlight } from './Highlight';
import { Touchable } from './Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

interface SegmentedControlProps<Value extends string> {
  /** The screen reader label of the whole control. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** One required choice. The options wrap to a second line when large text needs it. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { palette, isLargeText } = useAppTheme();
  const playHaptic = useHaptics();

  function selectOption(option: Value): void {
    if (option === value) return;
    playHaptic('selection');
    onChange(option);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        isLargeText && styles.wrappingControl,
        { backgroundColor: palette.surface, borderColor: palette.outline },
      ]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => selectOption(option)}
          style={isLargeText ? styles.wrappingOption : styles.option}
        >
          <Highlight color={option === value ? palette.foreground : undefined} style={styles.thumb}>
            <AppText variant="label" tone={option === value ? 'inverse' : 'secondary'}>
              {getOptionLabel(option)}
            </AppText>
          </Highlight>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.control },
  wrappingControl: { flexWrap: 'wrap' },
  option: { flex: 1, padding: 3 },
  wrappingOption: { flexGrow: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: 13,
  },
});
