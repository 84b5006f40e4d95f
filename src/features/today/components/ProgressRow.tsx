import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

export const RING_DIMENSIONS = { size: 54, strokeWidth: 6.5 };

interface ProgressRowProps {
  ring: ReactNode;
  headline: ReactNode;
  caption: string;
  /** The screen reader label of the headline and the caption. */
  label: string;
  action: ReactNode;
}

/** The layout that the protein row and the dose row share. */
export function ProgressRow({
  ring,
  headline,
  caption,
  label,
  action,
}: ProgressRowProps): ReactNode {
  const { isLargeText } = useAppTheme();
  return (
    <View style={[styles.row, !isLargeText && styles.inline]}>
      <View style={[styles.inline, styles.summary]}>
        {ring}
        <View accessible role="group" aria-label={label} style={styles.text}>
          {headline}
          <AppText variant="caption" tone="secondary" numberOfLines={isLargeText ? undefined : 3}>
            {caption}
          </AppText>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
  inline: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: SPACE.gap },
  text: { flex: 1 },
});
