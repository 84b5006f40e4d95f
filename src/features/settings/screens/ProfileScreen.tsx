import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { Goals } from '@/domain/model';
import { areWakingHoursValid } from '@/domain/pace';
import { suggestGoals } from '@/domain/profile';
import { Button } from '@/shared/components/Button';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Group } from '@/shared/components/Group';
import { BodyFields } from '@/shared/components/profile/BodyFields';
import { WakingHoursFields } from '@/shared/components/profile/WakingHoursFields';
import { StackPage } from '@/shared/components/StackPage';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useWeightField } from '@/shared/hooks/useWeightField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

import { describeGoals } from '../helpers/describeGoals';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const formatters = useFormatters();
  const profile = useStoreState((state) => state.profile);
  const { wakeTime, sleepTime, waterGoalMl, proteinGoalG } = profile;
  const weight = useWeightField(profile.weightKg, profile.unitWeight);
  const [activity, setActivity] = useState(profile.activity);
  const [hours, setHours] = useState({ wakeTime, sleepTime });
  const [offeredGoals, setOfferedGoals] = useState<Goals | null>(null);
  const hasBodyChanged = weight.isDirty || activity !== profile.activity;
  const { discardDialog, saveAndClose } = useDiscardGuard(
    hasBodyChanged || !shallow(hours, { wakeTime, sleepTime }),
  );

  /** Returns the suggestion for the changed weight or activity, if it differs from the goals. */
  function findNewSuggestion(): Goals | null {
    if (!hasBodyChanged || weight.weightKg === null) return null;
    const suggestion = suggestGoals(weight.weightKg, activity);
    const goals = proteinGoalG === 0 ? { ...suggestion, proteinGoalG } : suggestion;
    return shallow(goals, { waterGoalMl, proteinGoalG }) ? null : goals;
  }

  function saveProfile(): void {
    setOfferedGoals(null);
    saveAndClose(() =>
      updateProfile(store, {
        ...hours,
        activity,
        weightKg: weight.weightKg,
        unitWeight: weight.unit,
      }),
    );
  }

  function offerGoalsOrSave(): void {
    const suggestion = findNewSuggestion();
    if (suggestion) setOfferedGoals(suggestion);
    else saveProfile();
  }

  const isSaveBlocked = weight.errorMessage !== null || !areWakingHoursValid(hours);
  return (
    <StackPage
      title={t('settings.profile')}
      footer={
        <Button title={t('common.save')} isDisabled={isSaveBlocked} onPress={offerGoalsOrSave} />
      }
    >
      <BodyFields weight={weight} activity={activity} onChangeActivity={setActivity} />
      <Group title={t('profile.wakingHours')}>
        <WakingHoursFields hours={hours} onChange={setHours} />
      </Group>
      {offeredGoals && (
        <ConfirmDialog
          title={t('settings.goalOffer.title')}
          message={t('settings.goalOffer.message', {
            suggested: describeGoals(offeredGoals, profile.unitVolume, formatters),
            current: describeGoals(profile, profile.unitVolume, formatters),
          })}
          confirmLabel={t('settings.goalOffer.confirm')}
          cancelLabel={t('settings.goalOffer.cancel')}
          onConfirm={() => updateProfile(store, offeredGoals)}
          onClose={saveProfile}
        />
      )}
      {discardDialog}
    </StackPage>
  );
}
