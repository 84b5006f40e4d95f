import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface HighlightProps {
  /** Undefined leaves the background transparent. */
  color: string | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A rounded background that comes and goes. It is never flattened, because Android drops the radius
 * of a flattened view that gains a background (facebook/react-native#52415).
 */
export function Highlight({ color, style, children }: HighlightProps): ReactNode {
  return (
    <View collapsable={false} style={[style, { backgroundColor: color }]}>
      {children}
    </View>
  );
}
