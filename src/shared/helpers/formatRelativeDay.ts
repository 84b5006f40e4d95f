import { t } from 'i18next';

import { isSameYear, shiftDay } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import type { Formatters } from '@/i18n/formatters';

const DATE_FORMATS = {
  short: { currentYear: 'shortDayMonth', otherYear: 'shortDayMonthYear' },
  long: { currentYear: 'weekdayDayMonth', otherYear: 'weekdayDayMonthYear' },
} as const;

/** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
export function formatRelativeDay(
  day: DayKey,
  today: DayKey,
  formatters: Formatters,
  length: keyof typeof DATE_FORMATS = 'short',
): string {
  if (day === today) return t('common.today');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return formatters.formatDay(
    day,
    DATE_FORMATS[length][isSameYear(day, today) ? 'currentYear' : 'otherYear'],
  );
}
