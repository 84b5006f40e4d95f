import type { DayKey } from './model';
import { calculateExpectedMl } from './pace';
import { getReminderId } from './reminders/reminder';
import { listIntervalMinutes, resolveFireTime } from './reminders/reminderTimes';
import { CHECK_INTERVAL_MIN } from './reminders/smartReminders';
import { toTimeOfDay } from './timeOfDay';
import type { WidgetSummary } from './widgetSummary';

/** A time at which a smart reminder can be pending, and the id that it then has. */
export interface PaceCheck {
  id: string;
  fireAtMs: number;
  expectedMl: number;
}

/** Lists every check of `day`, scheduled or not, so the list holds for whichever plan is pending. */
export function listPaceChecks({ wakingHours, goalMl }: WidgetSummary, day: DayKey): PaceCheck[] {
  const { wakeTime, sleepTime } = wakingHours;
  return listIntervalMinutes(wakeTime, sleepTime, CHECK_INTERVAL_MIN).map((minute) => {
    const fireAtMs = resolveFireTime(day, minute);
    const expectedMl = calculateExpectedMl(wakingHours, goalMl, toTimeOfDay(fireAtMs));
    const id = getReminderId({ target: 'smartWater', fireAtMs, deficitMl: expectedMl });
    return { id, fireAtMs, expectedMl };
  });
}
