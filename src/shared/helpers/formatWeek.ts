import { getDayStart, isSameYear, toMonthKey } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import type { DayRange } from '@/domain/periods';
import type { Formatters } from '@/i18n/formatters';

/**
 * Returns "11–17 January" or "28 Dec – 3 Jan", with the year unless the week ends in the year of
 * `today`. Hermes has no `Intl.DateTimeFormat.formatRange`.
 */
export function formatWeek(
  { firstDay, lastDay }: DayRange,
  today: DayKey,
  { formatDay, formatNumber }: Formatters,
): string {
  const hasYear = !isSameYear(lastDay, today);

  if (toMonthKey(firstDay) === toMonthKey(lastDay)) {
    const firstNumber = formatNumber(getDayStart(firstDay).getDate());
    const lastNumber = formatNumber(getDayStart(lastDay).getDate());
    const end = formatDay(lastDay, hasYear ? 'shortDayMonthYear' : 'dayMonth');
    // The locale decides which side of the day number the month is on.
    const monthParts = end.split(new RegExp(`\\b${lastNumber}\\b`));
    if (monthParts.length === 2) return monthParts.join(`${firstNumber}–${lastNumber}`);
  }

  const end = formatDay(lastDay, hasYear ? 'shortDayMonthYear' : 'shortDayMonth');
  return `${formatDay(firstDay, 'shortDayMonth')} – ${end}`;
}
