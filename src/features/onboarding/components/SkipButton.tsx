import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import type { ProfileChanges } from '@/store/profileActions';

import { useFinishOnboarding } from '../hooks/useFinishOnboarding';

interface SkipButtonProps {
  completedAnswers?: ProfileChanges;
}

/** Ends onboarding with the defaults for everything but `completedAnswers`. */
export function SkipButton({ completedAnswers = {} }: SkipButtonProps): ReactNode {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  return (
    <Button
      title={t('onboarding.skip')}
      variant="plain"
      isCompact
      onPress={() => finishOnboarding(completedAnswers)}
    />
  );
}
