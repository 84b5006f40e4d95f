import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface PlaceholderProps {
  icon: IconName;
  hue: HueName;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

/** An empty or error state, centred in the available space. */
export function Placeholder({ icon, hue, title, message, children }: PlaceholderProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.placeholder}>
      <View style={[styles.circle, { backgroundColor: palette[hue].tint }]}>
        <Icon name={icon} size={64} color={palette[hue].fill} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.gutter,
  },
  circle: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.gap,
    borderRadius: RADIUS.pill,
  },
  message: { maxWidth: 320, marginBottom: SPACE.gutter },
});
