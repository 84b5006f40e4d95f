import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Goals } from '@/domain/model';
import { Button } from '@/shared/components/Button';
import { Footnote } from '@/shared/components/Footnote';
import { GoalFields } from '@/shared/components/profile/GoalFields';
import { StackPage } from '@/shared/components/StackPage';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useGoalForm } from '@/shared/hooks/useGoalForm';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

import { GoalSuggestion } from '../components/GoalSuggestion';

export function DailyGoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const profile = useStoreState((state) => state.profile);
  const form = useGoalForm(profile, profile.lastProteinGoalG, profile.unitVolume);
  const { discardDialog, saveAndClose } = useDiscardGuard(form.isDirty);
  const { goals } = form;

  function fillFields(suggestion: Goals): void {
    form.water.setValueMl(suggestion.waterGoalMl);
    form.protein.setValue(suggestion.proteinGoalG);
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
      <GoalSuggestion isProteinOn={form.isProteinOn} onUse={fillFields} />
      <GoalFields form={form} />
      <Footnote text={t('settings.goalsPage.note')} />
      {discardDialog}
    </StackPage>
  );
}
