import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { AppText } from './AppText';
import { Card } from './Card';
import { useAnimatedValue } from '../hooks/useAnimatedValue';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

const FADE_SPRING = { duration: 160, dampingRatio: 1 };

interface DialogProps {
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal card, open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedValue(1, 0, FADE_SPRING);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <Animated.View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[
        styles.backdrop,
        { backgroundColor: palette.backdrop, paddingTop: insets.top, paddingBottom: insets.bottom },
        fadeStyle,
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Card>
    </Animated.View>
  );

  // A dialog's button often opens or closes a route, and UIKit drops a transition that starts while
  // a Modal is being dismissed. The overlay presents no view controller.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '96%',
    padding: 0,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACE.gap, padding: 20 },
});
