import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../providers/AppThemeProvider';
import { SPACE } from '../theme/metrics';

interface FieldPairProps {
  children: ReactNode;
}

/** Two fields side by side at equal width, or stacked when the text is large. */
export function FieldPair({ children }: FieldPairProps): ReactNode {
  const { isLargeText } = useAppTheme();
  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isLargeText && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACE.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
