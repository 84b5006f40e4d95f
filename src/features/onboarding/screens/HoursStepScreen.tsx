import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { areWakingHoursValid } from '@/domain/pace';
import { ItemRow } from '@/shared/components/ItemRow';
import { WakingHoursFields } from '@/shared/components/profile/WakingHoursFields';
import { RowCard } from '@/shared/components/RowCard';

import { useAnswers } from '../components/AnswersProvider';
import { DayDial } from '../components/DayDial';
import { StepPage } from '../components/StepPage';

export function HoursStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { answers, updateAnswers } = useAnswers();
  const { weightKg, unitWeight, activity } = answers;

  return (
    <StepPage
      step={2}
      title={t('onboarding.hours.title')}
      subtitle={t('onboarding.hours.subtitle')}
      completedAnswers={{ weightKg, unitWeight, activity }}
      onContinue={areWakingHoursValid(answers) ? () => router.navigate('/onboarding/goals') : null}
    >
      <DayDial hours={answers} />
      <WakingHoursFields hours={answers} onChange={updateAnswers} />
      <RowCard>
        <ItemRow
          icon="notifications"
          hue="water"
          title={t('onboarding.hours.smartTitle')}
          subtitle={t('onboarding.hours.smartHint')}
        />
      </RowCard>
    </StepPage>
  );
}
