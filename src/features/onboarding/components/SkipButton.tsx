import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';

import { useFinishOnboarding } from '../hooks/useFinishOnboarding';

/** Ends onboarding with the default profile. */
export function SkipButton(): ReactNode {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  return (
    <Button
      title={t('onboarding.skip')}
      variant="plain"
      isCompact
      onPress={() => finishOnboarding({})}
    />
  );
}
