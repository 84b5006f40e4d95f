import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyFields } from '@/shared/components/profile/BodyFields';
import { useWeightField } from '@/shared/hooks/useWeightField';

import { useAnswers } from '../components/AnswersProvider';
import { StepPage } from '../components/StepPage';

export function BodyStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { answers, updateAnswers } = useAnswers();
  const [initialAnswers] = useState(answers);
  const weight = useWeightField(initialAnswers.weightKg, initialAnswers.unitWeight);

  function saveWeight(weightKg: number): void {
    updateAnswers({ weightKg, unitWeight: weight.unit });
    router.navigate('/onboarding/hours');
  }

  const { weightKg } = weight;
  return (
    <StepPage
      step={1}
      title={t('onboarding.body.title')}
      subtitle={t('onboarding.body.subtitle')}
      onContinue={weightKg === null ? null : () => saveWeight(weightKg)}
    >
      <BodyFields
        weight={weight}
        activity={answers.activity}
        onChangeActivity={(activity) => updateAnswers({ activity })}
      />
    </StepPage>
  );
}
