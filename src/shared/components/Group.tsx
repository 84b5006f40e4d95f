import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACE } from '../theme/metrics';

interface GroupProps {
  title: string;
  /** Text or a compact button at the end of the heading. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** An upper-case heading and the controls or cards below it. */
export function Group({ title, accessory, children }: GroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" tone="secondary" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, paddingTop: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.xs },
  title: { flex: 1 },
  content: { gap: SPACE.gap },
});
