import { t } from 'i18next';

import { shiftDay, toDayKey } from '@/domain/days';
import type { DayKey, LogType } from '@/domain/model';
import { getSubjectKey, type Reminder } from '@/domain/reminders/reminder';
import type { Formatters } from '@/i18n/formatters';
import { joinSupplementNames } from '@/services/notificationContent';

const MAX_ROW_COUNT = 4;
const MAX_NAME_COUNT = 3;

interface RowText {
  type: LogType;
  title: string;
  detail: string;
}

export interface UpcomingRow extends RowText {
  key: string;
  time: string;
}

function describeReminder(reminder: Reminder, formatters: Formatters): RowText {
  if (reminder.target === 'dose') {
    const { supplements } = reminder;
    const [supplement] = supplements;
    const detail =
      supplement && supplements.length === 1
        ? formatters.formatDose(supplement)
        : t('reminders.upcoming.supplementCount', { count: supplements.length });
    const names = joinSupplementNames(supplements.slice(0, MAX_NAME_COUNT));
    const title = supplements.length > MAX_NAME_COUNT ? `${names}…` : names;
    return { type: 'dose', title, detail };
  }
  const type = reminder.target === 'protein' ? 'protein' : 'water';
  const detailKey = reminder.target === 'smartWater' ? 'smartWater' : type;
  return { type, title: t(`common.${type}`), detail: t(`reminders.upcoming.${detailKey}`) };
}

function describeLaterDay(day: DayKey, today: DayKey, formatters: Formatters): string {
  return day === shiftDay(today, 1)
    ? t('reminders.upcoming.tomorrow')
    : formatters.formatDay(day, 'weekday');
}

/** Lists the next reminder of each subject, so hourly water does not hide the supplements. */
export function listUpcomingRows(
  plan: readonly Reminder[],
  today: DayKey,
  formatters: Formatters,
): UpcomingRow[] {
  const rows: UpcomingRow[] = [];
  for (const reminder of plan) {
    if (rows.length === MAX_ROW_COUNT) break;
    const key = getSubjectKey(reminder);
    if (reminder.target === 'renewal' || rows.some((row) => row.key === key)) continue;

    const { type, title, detail } = describeReminder(reminder, formatters);
    const day = toDayKey(reminder.fireAtMs);
    rows.push({
      key,
      type,
      title,
      detail: day === today ? detail : `${describeLaterDay(day, today, formatters)} · ${detail}`,
      time: formatters.formatTime(reminder.fireAtMs),
    });
  }
  return rows;
}
