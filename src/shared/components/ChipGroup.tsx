import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';

interface ChipGroupProps {
  label: string;
  /** Chips with the `radio` role. */
  children: ReactNode;
}

export function ChipGroup({ label, children }: ChipGroupProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
