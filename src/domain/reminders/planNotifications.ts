import { createDoseSchedule, planDoseReminders } from './doseReminders';
import { compareByFireTime, type Reminder, type ReminderState } from './reminder';
import { createFireTimeResolver, type FireTimeResolver, listSettingMinutes } from './reminderTimes';
import { findLastSmartNudgeAt, planSmartReminders } from './smartReminders';
import { shiftDay, toDayKey } from '../days';
import { summarizeDay } from '../daySummary';
import { findDayState } from '../history';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../timeOfDay';

/** iOS keeps 64 pending notifications. The last slot is for the renewal reminder. */
const MAX_REMINDER_COUNT = 63;
/** One daily reminder overflows the cap in this many days, even when two of them have none. */
const MAX_DAY_COUNT = MAX_REMINDER_COUNT + 3;
const PRIORITY_PERIOD_MS = MINUTES_PER_DAY * MS_PER_MINUTE;

function planSettingReminders(
  { reminderSettings: { water, protein }, profile }: ReminderState,
  resolveFireTime: FireTimeResolver,
): Reminder[] {
  const settings = profile.proteinGoalG > 0 ? [water, protein] : [water];
  return settings.flatMap((setting) => {
    // A time that daylight saving skips can resolve to the same instant as a later one.
    const fireTimes = new Set(listSettingMinutes(setting, profile).map(resolveFireTime));
    return [...fireTimes].map((fireAtMs) => ({ target: setting.target, fireAtMs }));
  });
}

/** Lists future reminders by whole days, until they cover the next 24 h and overflow the cap. */
function listCandidates(state: ReminderState, nowMs: number): Reminder[] {
  const { profile, supplements, reminderSettings, months } = state;
  const today = toDayKey(nowMs);
  const lastPriorityDay = toDayKey(nowMs + PRIORITY_PERIOD_MS);
  const { waterMl, dosesTaken } = summarizeDay(state, today);
  const todayDoseSchedule = createDoseSchedule(supplements, dosesTaken);
  const fullDoseSchedule = createDoseSchedule(supplements, {});
  const lastNudgeAt = findLastSmartNudgeAt(state, nowMs);
  let lastNudgeMs = lastNudgeAt ? Date.parse(lastNudgeAt) : -Infinity;
  const candidates: Reminder[] = [];

  for (let dayIndex = 0; dayIndex < MAX_DAY_COUNT; dayIndex += 1) {
    const day = shiftDay(today, dayIndex);
    if (day > lastPriorityDay && candidates.length > MAX_REMINDER_COUNT) break;
    if (findDayState(months, day)?.muted) continue;

    const resolveFireTime = createFireTimeResolver(day);
    const loggedMl = day === today ? waterMl : 0;
    const smartReminders =
      reminderSettings.water.mode === 'smart'
        ? planSmartReminders(profile, { resolveFireTime, loggedMl, nowMs, lastNudgeMs })
        : [];
    lastNudgeMs = smartReminders.at(-1)?.fireAtMs ?? lastNudgeMs;

    const reminders = [
      ...planDoseReminders(day === today ? todayDoseSchedule : fullDoseSchedule, resolveFireTime),
      ...smartReminders,
      ...planSettingReminders(state, resolveFireTime),
    ];
    candidates.push(...reminders.filter(({ fireAtMs }) => fireAtMs > nowMs));
  }
  return candidates.sort(compareByFireTime);
}

/** A lower rank gets a slot first: the next 24 h by target, then every later reminder. */
function getRank({ target, fireAtMs }: Reminder, nowMs: number): number {
  if (fireAtMs > nowMs + PRIORITY_PERIOD_MS) return 3;
  if (target === 'dose') return 0;
  return target === 'protein' ? 1 : 2;
}

/** Returns the at most 64 reminders that should be pending at `nowMs`, nearest first. */
export function planNotifications(state: ReminderState, nowMs: number): Reminder[] {
  if (!state.profile.onboarded) return [];
  const candidates = listCandidates(state, nowMs);
  const rankedCandidates = [0, 1, 2, 3].flatMap((rank) =>
    candidates.filter((reminder) => getRank(reminder, nowMs) === rank),
  );
  const keptReminders = new Set(rankedCandidates.slice(0, MAX_REMINDER_COUNT));
  const plan = [...keptReminders];

  const firstDropped = candidates.find((reminder) => !keptReminders.has(reminder));
  if (firstDropped) plan.push({ target: 'renewal', fireAtMs: firstDropped.fireAtMs });
  return plan.sort(compareByFireTime);
}
