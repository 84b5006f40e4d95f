import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clearReadFailure, dismissRecovery, saveStore } from '@/store/storageActions';

import { Banner } from './Banner';
import { useStoreState } from '../hooks/useStoreState';
import { useRuntime } from '../providers/RuntimeProvider';

/** Reports a failed save, an unreadable month or a recovered file, in that order of priority. */
export function StorageBanner(): ReactNode {
  const { t } = useTranslation();
  const { store, resume } = useRuntime();
  const problem = useStoreState((state) =>
    state.hasSaveFailed ? 'saveFailed' : (state.readFailure ?? state.recovery),
  );
  if (!problem) return null;
  const isRecovery = problem === 'restored' || problem === 'lost';

  function resolveProblem(): void {
    if (isRecovery) {
      dismissRecovery(store);
    } else if (problem === 'saveFailed') {
      saveStore(store);
    } else {
      clearReadFailure(store);
      void resume();
    }
  }

  return (
    <Banner
      hue={isRecovery ? 'warning' : 'danger'}
      icon="warning"
      title={t(`common.storage.${problem}Title`)}
      message={t(`common.storage.${problem}`)}
      actionLabel={t(isRecovery ? 'common.storage.dismiss' : 'common.retry')}
      onAction={resolveProblem}
    />
  );
}
