import { t } from 'i18next';

import type { Weekday } from '@/domain/days';
import type { DayKey, DoseUnit, Instant, TimeOfDay, VolumeUnit, WeightUnit } from '@/domain/model';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { convertFromMl, ML_PER_OZ } from '@/domain/volume';
import { convertFromKg } from '@/domain/weight';

export interface LocaleSettings {
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

const DAY_FORMATS = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayFormat = keyof typeof DAY_FORMATS;

export interface Formatters {
  formatNumber(value: number): string;
  /** Formats `value` for an editable field: no group separators, which editing would garble. */
  formatInput(value: number): string;
  /** `formatAmount(8.5, 'oz')` is "8.5 oz". */
  formatAmount(value: number, unit: string): string;
  /** `formatVolume(250, 'oz')` is "8.5 oz". */
  formatVolume(amountMl: number, unit: VolumeUnit): string;
  /** Rounds to whole units: `formatDeficit(250, 'oz')` is "8 oz". */
  formatDeficit(deficitMl: number, unit: VolumeUnit): string;
  formatWeight(weightKg: number, unit: WeightUnit): string;
  formatDose(dose: { doseAmount: number; doseUnit: DoseUnit }): string;
  formatTimeOfDay(time: TimeOfDay): string;
  formatTime(time: Date | Instant | number): string;
  formatDay(day: DayKey, format: DayFormat): string;
}

export function getTimeFormatOptions(locale: LocaleSettings): Intl.DateTimeFormatOptions {
  return locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function createFormatters(locale: LocaleSettings): Formatters {
  const { languageTag, decimalSeparator } = locale;
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
  const timeOptions = getTimeFormatOptions(locale);
  // Constructing an Intl formatter is slow on a phone, so each is created on first use.
  const dateFormats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  /** Formats wall-clock fields as UTC, so the output does not depend on the time zone. */
  function formatWallClock(
    day: DayKey,
    time: TimeOfDay,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const dateFormat =
      dateFormats.get(options) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
    dateFormats.set(options, dateFormat);
    return dateFormat.format(new Date(`${day}T${time}:00Z`));
  }

  const formatNumber = (value: number): string => numberFormat.format(value);
  const formatAmount = (value: number, unit: string): string => `${formatNumber(value)} ${unit}`;
  // A no-break space keeps "pm" on the line of its time.
  const formatTimeOfDay = (time: TimeOfDay): string =>
    formatWallClock('2000-01-01', time, timeOptions).replace(/\s/g, '\u00a0');

  return {
    formatNumber,
    formatAmount,
    formatTimeOfDay,
    formatInput: (value) => String(value).replace('.', decimalSeparator),
    formatVolume: (amountMl, unit) => formatAmount(convertFromMl(amountMl, unit), unit),
    formatDeficit: (deficitMl, unit) =>
      formatAmount(Math.round(unit === 'oz' ? deficitMl / ML_PER_OZ : deficitMl), unit),
    formatWeight: (weightKg, unit) => formatAmount(convertFromKg(weightKg, unit), unit),
    formatDose: ({ doseAmount, doseUnit }) =>
      formatAmount(doseAmount, t(`common.doseUnit.${doseUnit}`, { count: doseAmount })),
    formatTime: (time) => formatTimeOfDay(toTimeOfDay(time)),
    formatDay: (day, format) => formatWallClock(day, '12:00', DAY_FORMATS[format]),
  };
}
