import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SPACE } from '../theme/metrics';

interface LabeledFieldProps {
  label: string;
  errorMessage?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A visible label above a control, and its error below. The control has its own spoken label. */
export function LabeledField({
  label,
  errorMessage = null,
  style,
  children,
}: LabeledFieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="captionStrong" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACE.xs },
});
