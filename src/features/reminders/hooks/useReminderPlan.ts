import { planNotifications } from '@/domain/reminders/planNotifications';
import type { Reminder } from '@/domain/reminders/reminder';
import { useStoreState } from '@/shared/hooks/useStoreState';

/** Returns the current plan, whether or not the permission lets it be scheduled. */
export function useReminderPlan(): Reminder[] {
  const state = useStoreState((currentState) => currentState);
  return planNotifications(state, state.nowMs);
}
