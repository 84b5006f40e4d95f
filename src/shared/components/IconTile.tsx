import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface IconTileProps {
  icon: IconName;
  hue?: HueName;
}

export function IconTile({ icon, hue = 'neutral' }: IconTileProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: palette[hue].tint }]}>
      <Icon name={icon} color={palette[hue].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
});
