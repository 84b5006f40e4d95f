import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { StorageBanner } from './StorageBanner';
import { TabPage, type TabPageProps } from './TabPage';
import { SPACE } from '../theme/metrics';

/** The space below the content that a toast at the bottom occupies. */
const TOAST_CLEARANCE = 66;

/**
 * A tab with scrolling content. When the content overflows, the toast by default covers the header,
 * so that it never covers a logging control.
 * The scroll view is Gesture Handler's, so that a swipe and a scroll exclude each other.
 */
export function ScrollingTabPage({
  toastPosition,
  children,
  ...pageProps
}: TabPageProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);

  return (
    <TabPage {...pageProps} toastPosition={toastPosition ?? (isOverflowing ? 'top' : 'bottom')}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.container}
      >
        <View style={styles.content}>
          <StorageBanner />
          {children}
        </View>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: TOAST_CLEARANCE },
  content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
});
