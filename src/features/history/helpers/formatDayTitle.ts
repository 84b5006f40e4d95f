import { t } from 'i18next';

import { shiftDay } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import type { Formatters } from '@/i18n/formatters';
import { isSameYear } from '@/shared/helpers/formatWeek';

/** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
export function formatDayTitle(day: DayKey, today: DayKey, formatters: Formatters): string {
  if (day === today) return t('common.today');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return formatters.formatDay(
    day,
    isSameYear(day, today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear',
  );
}
