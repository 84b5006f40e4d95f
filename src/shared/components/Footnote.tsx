import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACE } from '../theme/metrics';

interface FootnoteProps {
  text: string;
}

/** An explanation below a control or a card. */
export function Footnote({ text }: FootnoteProps): ReactNode {
  return (
    <AppText variant="caption" tone="secondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACE.xs },
});
