import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAppTheme } from '../providers/AppThemeProvider';
import { SPACE } from '../theme/metrics';

/** The space kept between the focused input and the keyboard: its error and the footer. */
const FOCUSED_INPUT_CLEARANCE = 140;

interface StackPageProps {
  /** The page title, or an element that takes its position. */
  title: ReactNode;
  headerAction?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed page: back button, title, scrolling content and an optional pinned footer. */
export function StackPage({ title, headerAction, footer, children }: StackPageProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { backgroundColor: palette.page, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => router.back()} />
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="title" maxScale={1.2}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {headerAction}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={{ backgroundColor: palette.page, paddingBottom: insets.bottom }}>
            <View style={[styles.footer, { borderColor: palette.outline }]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
  },
  title: { flex: 1 },
  content: { gap: SPACE.gap, padding: SPACE.gutter, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
  },
});
