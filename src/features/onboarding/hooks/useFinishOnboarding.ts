import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { completeOnboarding, type ProfileChanges } from '@/store/profileActions';

/** Returns a function that saves the profile and requests the notification permission. */
export function useFinishOnboarding(): (answers: ProfileChanges) => void {
  const { store, reminders } = useRuntime();
  return (answers) => {
    completeOnboarding(store, answers);
    void reminders.requestPermission();
  };
}
