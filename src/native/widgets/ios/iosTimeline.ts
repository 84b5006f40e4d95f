import { t } from 'i18next';

import { getDayStart, shiftDay } from '@/domain/days';
import type { DayKey, VolumeUnit, WaterLog } from '@/domain/model';
import { PACE_DEFICIT_THRESHOLD_ML } from '@/domain/pace';
import { ML_PER_OZ } from '@/domain/volume';
import { listPaceChecks, type PaceCheck } from '@/domain/widgetPaceChecks';
import type { WidgetTap } from '@/domain/widgetTaps';
import type { widgets } from '@/i18n/en/widgets';
import { getTimeFormatOptions } from '@/i18n/formatters';
import type { WidgetContent } from '@/services/widgetStore';

import { IOS_WIDGET_THEMES } from './iosWidgetThemes';
import { TODAY_URL } from '../widgetIdentity';

/** A tap names its entry by index and is discarded when that is out of range, so this is fixed. */
const ENTRY_COUNT = 8;
/** Any past date other than the epoch, which the library reads as no date. */
const SET_UP_DATE = new Date('2020-01-01');

/** What the Swift observer does to a reminder. One without a body is removed. */
export type ReminderUpdate = { id: string } | { id: string; fireAtMs: number; body: string };

interface IosWidgetData {
  drinks: WaterLog[];
  importedLogIds: string[];
  goalMl: number;
  unit: VolumeUnit;
  mlPerUnit: number;
  buttonAmountsMl: number[];
  languageTag: string;
  timeFormat: Intl.DateTimeFormatOptions;
  paceChecks: PaceCheck[];
  deficitThresholdMl: number;
  reminderTemplate: string;
}

/** Stored as a property list, so no value may be null. All are absent in the placeholder. */
export interface IosWidgetProps {
  themes?: typeof IOS_WIDGET_THEMES;
  strings?: typeof widgets.face;
  url?: string;
  /** Absent before onboarding. */
  data?: IosWidgetData;
  /** The layout appends to this list, and the app removes what it has saved. */
  taps?: WidgetTap[];
  /** Written by the latest tap. */
  reminderUpdates?: ReminderUpdate[];
}

interface TimelineEntry {
  date: Date;
  props: IosWidgetProps;
}

function createData(
  { summary, locale, importedLogIds }: WidgetContent,
  day: DayKey,
): IosWidgetData {
  return {
    drinks: summary.recentDrinks,
    importedLogIds,
    goalMl: summary.goalMl,
    unit: summary.unit,
    mlPerUnit: summary.unit === 'oz' ? ML_PER_OZ : 1,
    buttonAmountsMl: summary.buttonAmountsMl,
    languageTag: locale.languageTag,
    timeFormat: getTimeFormatOptions(locale),
    paceChecks: listPaceChecks(summary, day),
    deficitThresholdMl: PACE_DEFICIT_THRESHOLD_ML,
    reminderTemplate: t('reminders.notification.smartBody', { deficit: '{{deficit}}' }),
  };
}

/** Returns one entry for each local midnight from today, so that WidgetKit redraws on a new day. */
export function createTimeline(content: WidgetContent | null, taps: WidgetTap[]): TimelineEntry[] {
  const strings = t('widgets.face', { returnObjects: true });
  const props = { themes: IOS_WIDGET_THEMES, strings, url: TODAY_URL, taps };
  if (!content) return [{ date: SET_UP_DATE, props }];

  return Array.from({ length: ENTRY_COUNT }, (_, index) => {
    const day = shiftDay(content.summary.day, index);
    return { date: getDayStart(day), props: { ...props, data: createData(content, day) } };
  });
}
