import type { History } from '../history';
import type { Profile, ReminderSetting, Supplement } from '../model';
import type { ScheduledNotification } from '../scheduledNotification';

/** The part of the app's state that planning reads. */
export interface ReminderState extends History {
  profile: Profile;
  supplements: Supplement[];
  reminderSettings: Record<ReminderSetting['target'], ReminderSetting>;
  scheduledNotifications: ScheduledNotification[];
}

export interface SmartReminder {
  target: 'smartWater';
  fireAtMs: number;
  /** The expected amount at `fireAtMs` minus the amount logged. Not rounded. */
  deficitMl: number;
}

export interface DoseReminder {
  target: 'dose';
  fireAtMs: number;
  /** Every supplement that is due in this minute, in list order. */
  supplements: Supplement[];
}

interface StaticReminder {
  /** `renewal` asks the user to open the app, because the scheduled range ends. */
  target: 'water' | 'protein' | 'renewal';
  fireAtMs: number;
}

export type Reminder = SmartReminder | DoseReminder | StaticReminder;

/** The id is the same in every plan, so scheduling it again replaces the pending entry. */
export function getReminderId({ target, fireAtMs }: Reminder): string {
  return `${target}-${new Date(fireAtMs).toISOString()}`;
}

/** The key is the same for every reminder of one target, or of one group of supplements. */
export function getSubjectKey(reminder: Reminder): string {
  return reminder.target === 'dose'
    ? `dose:${reminder.supplements.map(({ id }) => id).join()}`
    : reminder.target;
}

export function compareByFireTime(first: Reminder, second: Reminder): number {
  return first.fireAtMs - second.fireAtMs;
}
