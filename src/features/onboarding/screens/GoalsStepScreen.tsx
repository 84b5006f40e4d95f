import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PROTEIN_GOAL_LIMITS } from '@/domain/limits';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/model';
import { suggestGoals } from '@/domain/profile';
import { convertFromMl } from '@/domain/volume';
import { AmountField } from '@/shared/components/AmountField';
import { Group } from '@/shared/components/Group';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { WaterVessel } from '@/shared/components/vessel/WaterVessel';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useVolumeField } from '@/shared/hooks/useVolumeField';

import { useAnswers } from '../components/AnswersProvider';
import { StepPage } from '../components/StepPage';
import { useFinishOnboarding } from '../hooks/useFinishOnboarding';

/** The share of the window's height that the vessel takes. */
const VESSEL_HEIGHT_RATIO = 0.2;

export function GoalsStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { answers } = useAnswers();
  const finishOnboarding = useFinishOnboarding();
  const vesselHeight = Math.round(useWindowDimensions().height * VESSEL_HEIGHT_RATIO);

  const suggestion = suggestGoals(answers.weightKg, answers.activity);
  const [unitVolume, setUnitVolume] = useState<VolumeUnit>('ml');
  const water = useVolumeField('goal', suggestion.waterGoalMl, unitVolume);
  const protein = useNumericField({
    initialValue: suggestion.proteinGoalG,
    limits: PROTEIN_GOAL_LIMITS,
    unit: 'g',
  });
  const { valueMl: waterGoalMl } = water;
  const { value: proteinGoalG } = protein;

  function changeUnit(unit: VolumeUnit): void {
    setUnitVolume(unit);
    if (waterGoalMl !== null) water.setValue(convertFromMl(waterGoalMl, unit));
  }

  return (
    <StepPage
      step={3}
      title={t('onboarding.goals.title')}
      subtitle={t('onboarding.goals.subtitle', {
        suggestion: t(`profile.suggestedFor.${answers.activity}`, {
          weight: formatWeight(answers.weightKg, answers.unitWeight),
        }),
      })}
      onContinue={
        waterGoalMl === null || proteinGoalG === null
          ? null
          : () => finishOnboarding({ ...answers, unitVolume, waterGoalMl, proteinGoalG })
      }
    >
      <View style={styles.vessel}>
        <WaterVessel level={0.92} height={vesselHeight} background="page" />
      </View>
      <Group title={t('common.water')}>
        <AmountField
          label={t('profile.waterGoal')}
          field={water}
          stepSize={water.stepSize}
          hue="water"
        />
        <SegmentedControl
          label={t('profile.volumeUnit')}
          options={VOLUME_UNITS}
          value={unitVolume}
          getOptionLabel={(unit) => unit}
          onChange={changeUnit}
        />
      </Group>
      <Group title={t('common.protein')}>
        <AmountField label={t('profile.proteinGoal')} field={protein} stepSize={1} hue="protein" />
      </Group>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  vessel: { alignItems: 'center' },
});
