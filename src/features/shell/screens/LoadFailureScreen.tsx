import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/shared/providers/RuntimeProvider';
import type { ReadFailure } from '@/store/storage/readDataFile';

import { ErrorPage } from '../components/ErrorPage';

interface LoadFailureScreenProps {
  reason: ReadFailure;
}

export function LoadFailureScreen({ reason }: LoadFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { resume } = useRuntime();
  return (
    <ErrorPage
      icon={reason === 'newerVersion' ? 'arrow-up-circle' : 'lock-closed'}
      title={t(`common.storage.${reason}Title`)}
      message={t(`common.storage.${reason}`)}
      retryLabel={t('common.retry')}
      onRetry={() => void resume()}
    />
  );
}
