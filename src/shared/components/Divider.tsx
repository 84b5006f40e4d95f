import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../providers/AppThemeProvider';

export function Divider(): ReactNode {
  const { palette } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: palette.outline }} />;
}
