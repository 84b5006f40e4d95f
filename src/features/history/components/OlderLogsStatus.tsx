import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { SPACE } from '@/shared/theme/metrics';
import { clearReadFailure } from '@/store/storageActions';

interface OlderLogsStatusProps {
  status: 'loading' | 'unreadable';
}

/** Ends the list while an older month is pending. The storage banner is out of view by then. */
export function OlderLogsStatus({ status }: OlderLogsStatusProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { store } = useRuntime();

  return (
    <View style={styles.status}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('history.older.loading')} color={palette.secondary} />
      ) : (
        <>
          <AppText tone="secondary" isCentered>
            {t('history.older.unreadable')}
          </AppText>
          <Button title={t('history.older.retry')} onPress={() => clearReadFailure(store)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACE.gap, paddingTop: SPACE.lg },
});
