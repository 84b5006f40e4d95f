import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACE } from '@/shared/theme/metrics';

interface SettingNoteProps {
  text: string;
}

/** A line below a control that says what its current value does. */
export function SettingNote({ text }: SettingNoteProps): ReactNode {
  return (
    <AppText variant="caption" tone="secondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.xs },
});
