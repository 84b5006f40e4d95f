import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { useHaptics } from '../hooks/useHaptics';
import type { NumericField } from '../hooks/useNumericField';
import { useAppTheme } from '../providers/AppThemeProvider';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';
import { DIGIT_WIDTH_EM, FONT_FAMILY, TEXT_VARIANTS } from '../theme/typography';

/** The width that the gutters, the two buttons and the unit take from the window. */
const RESERVED_WIDTH = 200;
const CURSOR_WIDTH = 6;

interface AmountFieldProps {
  label: string;
  field: NumericField;
  /** What the minus and plus buttons subtract and add. */
  stepSize: number;
  hue?: HueName;
  autoFocus?: boolean;
}

/** A large numeric input between minus and plus buttons, with its error below. */
export function AmountField({
  label,
  field,
  stepSize,
  hue = 'neutral',
  autoFocus = false,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { palette, scheme } = useAppTheme();
  const playHaptic = useHaptics();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const textWidthEm = Math.max(field.text.length, 1) * DIGIT_WIDTH_EM;
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const fontSize = Math.min(TEXT_VARIANTS.hero.fontSize, availableWidth / textWidthEm);
  const idleBorderColor = isFocused ? palette.foreground : palette.outline;

  function stepValue(delta: number): void {
    playHaptic('selection');
    field.step(delta);
  }

  return (
    <View style={styles.field}>
      <Card
        style={[
          styles.card,
          { borderColor: field.errorMessage ? palette.danger.text : idleBorderColor },
        ]}
      >
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('common.decrease', { label })}
          onPress={() => stepValue(-stepSize)}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.value}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={field.unit}
            value={field.text}
            onChangeText={field.setText}
            placeholder="0"
            placeholderTextColor={palette.neutral.fill}
            inputMode={field.limits.decimalCount === 0 ? 'numeric' : 'decimal'}
            keyboardAppearance={scheme}
            returnKeyType="done"
            allowFontScaling={false}
            selectTextOnFocus
            autoFocus={autoFocus}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              { fontSize, width: textWidthEm * fontSize + CURSOR_WIDTH, color: palette[hue].text },
            ]}
          />
          <AppText
            aria-hidden
            variant="bodyStrong"
            tone="secondary"
            maxScale={1.2}
            style={styles.unit}
          >
            {field.unit}
          </AppText>
        </Pressable>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { label })}
          onPress={() => stepValue(stepSize)}
        />
      </Card>
      <FieldError message={field.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.gap,
    paddingVertical: SPACE.sm,
  },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: {
    minWidth: MIN_TOUCH_SIZE,
    height: 60,
    padding: 0,
    fontFamily: FONT_FAMILY.black,
    textAlign: 'center',
  },
  unit: { marginTop: SPACE.gutter, marginLeft: SPACE.xxs },
});
