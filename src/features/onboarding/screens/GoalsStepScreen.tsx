import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { VOLUME_UNITS, type VolumeUnit } from '@/domain/model';
import { suggestGoals } from '@/domain/profile';
import { GoalFields } from '@/shared/components/profile/GoalFields';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { WaterVessel } from '@/shared/components/vessel/WaterVessel';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useGoalForm } from '@/shared/hooks/useGoalForm';
import { SPACE } from '@/shared/theme/metrics';

import { useAnswers } from '../components/AnswersProvider';
import { StepPage } from '../components/StepPage';
import { useFinishOnboarding } from '../hooks/useFinishOnboarding';

/** The share of the window's height that the vessel takes. */
const VESSEL_HEIGHT_RATIO = 0.15;

export function GoalsStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const navigation = useNavigation();
  const { answers, updateAnswers, editedGoals, setEditedGoals } = useAnswers();
  const finishOnboarding = useFinishOnboarding();
  const vesselHeight = Math.round(useWindowDimensions().height * VESSEL_HEIGHT_RATIO);
  const suggestion = suggestGoals(answers.weightKg, answers.activity);
  const form = useGoalForm(editedGoals ?? suggestion, suggestion.proteinGoalG, answers.unitVolume);
  const { goals, isDirty, water } = form;

  // Going back unmounts this step, and edited goals must still be there on return.
  useEffect(
    () => navigation.addListener('beforeRemove', () => isDirty && goals && setEditedGoals(goals)),
    [navigation, isDirty, goals, setEditedGoals],
  );

  function changeUnit(unitVolume: VolumeUnit): void {
    if (water.valueMl !== null) water.setValueMl(water.valueMl);
    updateAnswers({ unitVolume });
  }

  const unitControl = (
    <SegmentedControl
      label={t('profile.volumeUnit')}
      options={VOLUME_UNITS}
      value={answers.unitVolume}
      getOptionLabel={(unit) => unit}
      onChange={changeUnit}
    />
  );
  return (
    <StepPage
      step={3}
      title={t('onboarding.goals.title')}
      subtitle={t('onboarding.goals.subtitle', {
        suggestion: t(`profile.suggestedFor.${answers.activity}`, {
          weight: formatWeight(answers.weightKg, answers.unitWeight),
        }),
      })}
      completedAnswers={answers}
      onContinue={goals && (() => finishOnboarding({ ...answers, ...goals }))}
    >
      <View style={styles.vessel}>
        <WaterVessel level={0.92} height={vesselHeight} background="page" />
      </View>
      <GoalFields form={form} unitControl={unitControl} />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  vessel: { alignItems: 'center', marginBottom: -SPACE.gutter },
});
