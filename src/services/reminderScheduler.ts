import type { AppState, AppStore } from '@/store/appStore';
import { saveScheduledNotifications } from '@/store/reminderActions';

import { cancelOrphans, replanNotifications } from './reminderReplan';
import type { Services, Unsubscribe } from './services';

/** Lets the frame that shows a change render first, and batches fast taps into one replan. */
const REPLAN_DELAY_MS = 50;

const PLAN_INPUTS = [
  'months',
  'profile',
  'supplements',
  'reminderSettings',
  'formatters',
  'today',
  'timeZone',
] as const;

/** No method rejects. Each resolves once its changes are applied and stored. */
export interface ReminderScheduler {
  /** Replans after each relevant store change while the UI is mounted. */
  start(): Unsubscribe;
  /**
   * Reads the permission and schedules every entry again, since Android can drop alarms and an iOS
   * widget tap edits entries. Runs on start and on resume.
   */
  rescheduleAll(): Promise<void>;
  /** Applies the difference between the current plan and the scheduled entries. */
  replan(): Promise<void>;
  requestPermission(): Promise<void>;
}

function isPlanAffected(state: AppState, previousState: AppState): boolean {
  if (PLAN_INPUTS.some((key) => state[key] !== previousState[key])) return true;
  if (state.nowMs === previousState.nowMs) return false;
  // A reminder that has fired frees a slot.
  return state.scheduledNotifications.some(({ fireAt }) => {
    const fireAtMs = Date.parse(fireAt);
    return fireAtMs > previousState.nowMs && fireAtMs <= state.nowMs;
  });
}

function reportFailure(error: unknown): void {
  console.warn('Reminder scheduling failed and is retried on the next resume', error);
}

export function createReminderScheduler(
  store: AppStore,
  { notifier, lifecycle }: Services,
): ReminderScheduler {
  let queue = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    // Before the store is loaded, the plan would be empty and cancel every entry.
    queue = queue.then(() => (store.getState().isLoaded ? task() : undefined)).catch(reportFailure);
    return queue;
  }

  async function readPermission(): Promise<void> {
    store.setState({ notificationPermission: await notifier.getPermission() });
  }

  function replan(): Promise<void> {
    return enqueueTask(async () => {
      if (store.getState().notificationPermission === null) await readPermission();
      await replanNotifications(store, notifier, false);
    });
  }

  function rescheduleAll(): Promise<void> {
    return enqueueTask(async () => {
      if (!store.getState().profile.onboarded) {
        await Promise.all([notifier.cancelAll(), notifier.dismissAll()]);
        saveScheduledNotifications(store, []);
      }
      await readPermission();
      await cancelOrphans(store, notifier).catch(reportFailure);
      await replanNotifications(store, notifier, true);
    });
  }

  async function requestPermission(): Promise<void> {
    // The system dialog stays open for as long as the user likes, so it is outside the queue.
    await notifier.requestPermission().catch(reportFailure);
    await rescheduleAll();
  }

  function start(): Unsubscribe {
    let replanTimer: ReturnType<typeof setTimeout> | undefined;

    function flushReplan(): void {
      if (replanTimer === undefined) return;
      clearTimeout(replanTimer);
      replanTimer = undefined;
      void replan();
    }

    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (!isPlanAffected(state, previousState)) return;
      replanTimer ??= setTimeout(flushReplan, REPLAN_DELAY_MS);
    });
    // Timers stop in the background, so a replan that is waiting runs as the app leaves.
    const unsubscribeFromLifecycle = lifecycle.subscribe((isActive) => isActive || flushReplan());

    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      flushReplan();
    };
  }

  return { start, rescheduleAll, replan, requestPermission };
}
