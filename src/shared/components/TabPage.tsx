import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { UndoToast } from './UndoToast';
import { useAppTheme } from '../providers/AppThemeProvider';
import { SPACE } from '../theme/metrics';

export interface TabPageProps {
  title: string;
  subtitle: string;
  headerActions?: ReactNode;
  toastPosition?: 'top' | 'bottom';
  children: ReactNode;
}

/** A tab's fixed header and Undo toast. Use it directly for content that is its own list. */
export function TabPage({
  title,
  subtitle,
  headerActions,
  toastPosition = 'bottom',
  children,
}: TabPageProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingTop: insets.top }]}>
      <View style={styles.fill}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <AppText role="heading" variant="tabTitle">
              {title}
            </AppText>
            <AppText variant="caption" tone="secondary" maxScale={1.2}>
              {subtitle}
            </AppText>
          </View>
          {headerActions}
          {toastPosition === 'top' && <UndoToast position="top" />}
        </View>
        {children}
        {toastPosition === 'bottom' && <UndoToast position="bottom" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: 10,
  },
});
