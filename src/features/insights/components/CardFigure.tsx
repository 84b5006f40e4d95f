import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACE } from '@/shared/theme/metrics';

interface CardFigureProps {
  caption: string;
  value: string;
  suffix: string;
  /** The spoken summary of the whole card. */
  label: string;
  /** Shown at the end of the value's line. */
  legend?: ReactNode;
}

/** The caption and the headline figure at the top of a card. */
export function CardFigure({ caption, value, suffix, label, legend }: CardFigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={label}>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
      <View style={styles.line}>
        <AppText variant="tabTitle">
          {value}{' '}
          <AppText variant="label" tone="secondary" maxScale={1.3}>
            {suffix}
          </AppText>
        </AppText>
        {legend}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
