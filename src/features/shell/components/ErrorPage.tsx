import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { Placeholder } from '@/shared/components/Placeholder';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

interface ErrorPageProps {
  icon: IconName;
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
}

export function ErrorPage({
  icon,
  title,
  message,
  retryLabel,
  onRetry,
}: ErrorPageProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: palette.page }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Placeholder icon={icon} hue="water" title={title} message={message}>
        <Button title={retryLabel} icon="refresh" onPress={onRetry} />
      </Placeholder>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
