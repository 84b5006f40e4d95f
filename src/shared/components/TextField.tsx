import { type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { LabeledField } from './LabeledField';
import { useAppTheme } from '../providers/AppThemeProvider';
import { FIELD_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { scaleTextVariant } from '../theme/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string | null;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  errorMessage = null,
  isInvalid = errorMessage !== null,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette, scheme, fontScale } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = scaleTextVariant('body', fontScale);
  const idleBorderColor = isFocused ? palette.foreground : palette.outline;

  return (
    <LabeledField label={label} errorMessage={errorMessage} style={style}>
      <TextInput
        returnKeyType="done"
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.secondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            fontFamily,
            fontSize,
            color: palette.foreground,
            backgroundColor: palette.surface,
            borderColor: isInvalid ? palette.danger.text : idleBorderColor,
          },
        ]}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
