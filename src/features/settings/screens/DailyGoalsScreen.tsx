import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PROTEIN_GOAL_LIMITS } from '@/domain/limits';
import type { Goals } from '@/domain/model';
import { DEFAULT_GOALS, suggestGoals } from '@/domain/profile';
import { convertFromMl } from '@/domain/volume';
import { AmountField } from '@/shared/components/AmountField';
import { Button } from '@/shared/components/Button';
import { Footnote } from '@/shared/components/Footnote';
import { Group } from '@/shared/components/Group';
import { RowCard } from '@/shared/components/RowCard';
import { StackPage } from '@/shared/components/StackPage';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useVolumeField } from '@/shared/hooks/useVolumeField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

import { GoalSuggestion } from '../components/GoalSuggestion';

export function DailyGoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const profile = useStoreState((state) => state.profile);
  const wasProteinOn = profile.proteinGoalG > 0;
  const fallbackGoals =
    profile.weightKg === null ? DEFAULT_GOALS : suggestGoals(profile.weightKg, profile.activity);

  const [isProteinOn, setIsProteinOn] = useState(wasProteinOn);
  const water = useVolumeField('goal', profile.waterGoalMl, profile.unitVolume);
  const protein = useNumericField({
    initialValue: wasProteinOn ? profile.proteinGoalG : fallbackGoals.proteinGoalG,
    limits: PROTEIN_GOAL_LIMITS,
    unit: 'g',
  });
  const { discardDialog, saveAndClose } = useDiscardGuard(
    water.isDirty || protein.isDirty || isProteinOn !== wasProteinOn,
  );
  const waterGoalMl = water.valueMl;
  const proteinGoalG = isProteinOn ? protein.value : 0;
  const goals =
    waterGoalMl === null || proteinGoalG === null ? null : { waterGoalMl, proteinGoalG };

  function fillFields(suggestion: Goals): void {
    water.setValue(convertFromMl(suggestion.waterGoalMl, profile.unitVolume));
    protein.setValue(suggestion.proteinGoalG);
  }

  const saveButton = (
    <Button
      title={t('common.save')}
      isDisabled={!goals}
      onPress={() => goals && saveAndClose(() => updateProfile(store, goals))}
    />
  );
  return (
    <StackPage title={t('settings.goals')} footer={saveButton}>
      <GoalSuggestion isProteinOn={isProteinOn} onUse={fillFields} />
      <Group title={t('common.water')}>
        <AmountField
          label={t('profile.waterGoal')}
          field={water}
          stepSize={water.stepSize}
          hue="water"
        />
      </Group>
      <Group title={t('common.protein')}>
        <RowCard>
          <SwitchRow
            icon="barbell-outline"
            title={t('settings.goalsPage.trackProtein')}
            subtitle={t('settings.goalsPage.trackProteinHint')}
            isOn={isProteinOn}
            onChange={setIsProteinOn}
          />
        </RowCard>
        {isProteinOn && (
          <AmountField
            label={t('profile.proteinGoal')}
            field={protein}
            stepSize={1}
            hue="protein"
          />
        )}
      </Group>
      <Footnote text={t('settings.goalsPage.note')} />
      {discardDialog}
    </StackPage>
  );
}
