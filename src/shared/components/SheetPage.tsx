import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { StorageBanner } from './StorageBanner';
import { SETTLE_SPRING, useAnimatedValue } from '../hooks/useAnimatedValue';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetPageProps {
  title: string;
  /** A button before the close button. */
  headerAction?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

function closeSheet(): void {
  router.back();
}

/** A bottom sheet, for a route presented as `transparentModal`. */
export function SheetPage({ title, headerAction, footer, children }: SheetPageProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const entryOffset = useAnimatedValue(0, useWindowDimensions().height / 2);
  const dragOffset = useSharedValue(0);
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: entryOffset.get() + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(closeSheet);
      // The sheet returns in either case, because unsaved input can keep it open.
      dragOffset.set(withSpring(0, SETTLE_SPRING));
    });

  /** The keyboard shrinks the scroll view, and a sheet's inputs are at its end. */
  function revealInputs(): void {
    if (KeyboardController.isVisible()) scrollRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { backgroundColor: palette.backdrop, paddingTop: insets.top }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={[
          styles.sheet,
          {
            backgroundColor: palette.page,
            borderColor: palette.outline,
            paddingBottom: insets.bottom,
          },
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: palette.neutral.fill }]} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {headerAction}
              <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={revealInputs}
          contentContainerStyle={styles.content}
        >
          <StorageBanner />
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingLeft: 20, paddingRight: SPACE.sm },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: RADIUS.pill, opacity: 0.6 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
});
