import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { SPACE } from '@/shared/theme/metrics';
import type { HueName } from '@/shared/theme/palette';

interface LabeledBarProps {
  title: string;
  value: string;
  /** What a screen reader announces. */
  label: string;
  progress: number;
  hue: HueName;
}

export function LabeledBar({ title, value, label, progress, hue }: LabeledBarProps): ReactNode {
  return (
    <View accessible role="group" aria-label={label} style={styles.container}>
      <View style={styles.text}>
        <AppText variant="captionStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="captionStrong">{value}</AppText>
      </View>
      <ProgressBar progress={progress} hue={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  text: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  title: { flex: 1 },
});
