import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import type { HueName } from '@/shared/theme/palette';

interface StatTileProps {
  icon: IconName;
  hue: HueName;
  value: string;
  title: string;
  /** What a screen reader announces. */
  label: string;
  /** Puts the icon beside the text, as large text always does. */
  isFullWidth?: boolean;
}

export function StatTile(props: StatTileProps): ReactNode {
  const { icon, hue, value, title, label, isFullWidth = false } = props;
  const { palette, isLargeText } = useAppTheme();
  const isRow = isFullWidth || isLargeText;
  return (
    <Card
      accessible
      role="group"
      aria-label={label}
      style={[styles.tile, isRow ? styles.fullWidthTile : styles.compactTile]}
    >
      <Icon name={icon} size={isRow ? 28 : 20} color={palette[hue].fill} />
      <View style={styles.text}>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="caption" tone="secondary">
          {title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.gap, borderRadius: RADIUS.tile },
  compactTile: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
  fullWidthTile: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  text: { flexShrink: 1 },
});
