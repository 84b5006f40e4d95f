import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppThemeProvider } from '@/shared/providers/AppThemeProvider';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

import { ErrorPage } from '../components/ErrorPage';

/** Replaces the root layout and its providers after a render error. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useRuntime().services;
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <AppThemeProvider>
      <ErrorPage
        icon="water"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        retryLabel={t('common.crash.retry')}
        onRetry={() => void retry()}
      />
    </AppThemeProvider>
  );
}
