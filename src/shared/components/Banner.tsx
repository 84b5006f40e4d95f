import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface BannerProps {
  hue: HueName;
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A condition that needs attention, and the one action that resolves it. */
export function Banner({
  hue,
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: BannerProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: palette[hue].tint }]}>
      <Icon name={icon} size={22} color={palette[hue].text} />
      <View style={styles.content}>
        <AppText variant="bodyStrong" tone={hue}>
          {title}
        </AppText>
        <AppText variant="caption" tone={hue}>
          {message}
        </AppText>
        <Button title={actionLabel} hue={hue} isCompact onPress={onAction} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.gap,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, gap: SPACE.xxs },
  action: { alignSelf: 'flex-start', marginTop: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
