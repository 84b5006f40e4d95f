import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAppTheme } from '../providers/AppThemeProvider';
import { SPACE } from '../theme/metrics';

interface FieldErrorProps {
  message: string | null;
}

/** Renders and announces `message`, or nothing when it is null. */
export function FieldError({ message }: FieldErrorProps): ReactNode {
  const { palette } = useAppTheme();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={17} color={palette.danger.text} />
      <AppText variant="captionStrong" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.xxs },
  message: { flex: 1 },
});
