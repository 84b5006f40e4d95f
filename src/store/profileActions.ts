import type { Profile } from '@/domain/model';
import { convertQuickAddAmounts } from '@/domain/volume';

import type { AppStore } from './appStore';
import { setStateFromToday } from './dayStateActions';
import { refreshTime } from './deviceActions';
import { catchReadFailure, findFirstUseInstant } from './monthLoading';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'onboarded'>>;

/** A change of `unitVolume` also converts the default quick-add amounts. */
function mergeProfile(profile: Profile, changes: ProfileChanges): Profile {
  const quickAddMl = convertQuickAddAmounts(
    profile.quickAddMl,
    profile.unitVolume,
    changes.unitVolume ?? profile.unitVolume,
  );
  const lastProteinGoalG = changes.proteinGoalG || profile.proteinGoalG || profile.lastProteinGoalG;
  return { ...profile, quickAddMl, lastProteinGoalG, ...changes };
}

/** Saves the profile. Fields that `answers` omits keep their defaults. */
export function completeOnboarding(store: AppStore, answers: ProfileChanges): void {
  refreshTime(store);
  catchReadFailure(store, () => {
    const state = store.getState();
    const id = store.services.createId();
    const profile = { ...mergeProfile(state.profile, answers), id, onboarded: true };
    const onboardedAt = new Date(state.nowMs).toISOString();
    setStateFromToday(store, {
      profile,
      initialGoals: { waterGoalMl: profile.waterGoalMl, proteinGoalG: profile.proteinGoalG },
      onboardedAt,
      // Month files can outlive a lost main file.
      firstUseAt: findFirstUseInstant(store, state.months, onboardedAt),
    });
  });
  refreshTime(store);
}

export function updateProfile(store: AppStore, changes: ProfileChanges): void {
  refreshTime(store);
  setStateFromToday(store, { profile: mergeProfile(store.getState().profile, changes) });
}
