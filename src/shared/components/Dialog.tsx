import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Card } from './Card';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.backdrop,
          {
            backgroundColor: palette.backdrop,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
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
      </View>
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
  card: { width: '100%', maxWidth: 360, maxHeight: '96%', padding: 0, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.gap, padding: 20 },
});
