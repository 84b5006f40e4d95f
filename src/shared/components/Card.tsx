import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };
  return <View {...viewProps} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.gutter, borderWidth: 1, borderRadius: RADIUS.card },
});
