import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageBanner } from '@/shared/components/StorageBanner';
import { SPACE } from '@/shared/theme/metrics';

import { DayHeading } from './DayHeading';
import { LogRow } from './LogRow';
import type { ListItem } from '../helpers/listItems';

/** Lets the last row scroll clear of the Undo toast. */
const BOTTOM_PADDING = 76;

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  if (item.kind === 'heading') return <DayHeading day={item.day} />;
  return <LogRow log={item.log} isFirst={item.isFirst} isLast={item.isLast} />;
}

interface LogListProps {
  items: ListItem[];
  header: ReactNode;
  footer: ReactNode;
  onEndReached?: () => void;
}

export function LogList({ items, header, footer, onEndReached }: LogListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // Anchoring would push a new day's logs above the top edge, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageBanner />
          {header}
        </View>
      }
      ListFooterComponent={<View>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: BOTTOM_PADDING },
  header: { gap: SPACE.gap, paddingTop: SPACE.xs },
});
