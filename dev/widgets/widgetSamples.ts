import { toMonthKey } from '@/domain/days';
import type { Profile, WaterLog } from '@/domain/model';
import { DEFAULT_PROFILE } from '@/domain/profile';
import { DEFAULT_QUICK_ADD_ML } from '@/domain/volume';
import { summarizeForWidget } from '@/domain/widgetSummary';
import { createFormatters, type LocaleSettings } from '@/i18n/formatters';
import type { AndroidWidgetState } from '@/native/widgets/android/renderAndroidWidget';
import type { WidgetContent } from '@/services/widgetStore';

const SAMPLE_DAY = '2027-01-14';
export const SAMPLE_NOW = new Date(`${SAMPLE_DAY}T14:10`);

const LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};

function createContent(
  amountsMl: number[],
  changes: Partial<Profile> = {},
  locale = LOCALE,
): WidgetContent {
  const profile = { ...DEFAULT_PROFILE, waterGoalMl: 2800, ...changes };
  const loggedAt = SAMPLE_NOW.toISOString();
  const logs = amountsMl.map((amountMl, index): WaterLog => ({
    type: 'water',
    id: `sample-${index}`,
    amountMl,
    loggedAt,
    source: 'widget',
  }));
  const history = {
    initialGoals: profile,
    months: { [toMonthKey(loggedAt)]: { logs, dayStates: [] } },
  };
  return {
    summary: summarizeForWidget(history, profile, SAMPLE_DAY),
    locale,
    formatters: createFormatters(locale),
    importedLogIds: [],
    hasSaveFailed: false,
  };
}

export const IN_PROGRESS_SAMPLE = createContent([1400, 250]);

export const WIDGET_SAMPLES: Record<string, AndroidWidgetState> = {
  'In progress': IN_PROGRESS_SAMPLE,
  Empty: createContent([]),
  'First drink': createContent([150]),
  'Goal reached': createContent([2000, 800]),
  'Over the goal': createContent([2000, 1500]),
  'Ounces, 12-hour clock': createContent(
    [500, 355, 474],
    { unitVolume: 'oz', waterGoalMl: 2957, quickAddMl: DEFAULT_QUICK_ADD_ML.oz },
    { ...LOCALE, languageTag: 'en-US', uses24HourClock: false },
  ),
  'Five digits': createContent([...Array<number>(14).fill(2000), 888], {
    waterGoalMl: 10_000,
    quickAddMl: [750, 1250, 2000],
  }),
  'Save failed': { ...IN_PROGRESS_SAMPLE, hasSaveFailed: true },
  'Not onboarded': 'setUp',
  'Unreadable store': 'unavailable',
};
