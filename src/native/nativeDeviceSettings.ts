import { getCalendars, getLocales, Weekday as CalendarWeekday } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { Weekday } from '@/domain/days';
import type { DeviceSettings } from '@/services/services';

export function readDeviceSettings(): DeviceSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    usesUsUnits: locale.measurementSystem === 'us',
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? CalendarWeekday.MONDAY) - 1) as Weekday,
    fontScale: PixelRatio.getFontScale(),
  };
}
