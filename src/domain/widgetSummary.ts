import { shiftDay } from './days';
import { getDisplayedWaterTotal, summarizeDay } from './daySummary';
import { getDayLogs, type History } from './history';
import { filterLogsByType } from './logs';
import type { DayKey, Profile, VolumeUnit, WaterLog } from './model';
import type { WakingHours } from './pace';

/** What the widgets of both platforms draw from. */
export interface WidgetSummary {
  day: DayKey;
  totalMl: number;
  /** The total as the app displays it in `unit`. */
  displayedTotal: number;
  goalMl: number;
  unit: VolumeUnit;
  buttonAmountsMl: [number, number];
  lastDrink: WaterLog | null;
  /** The logs of `day` and its two neighbours, which a time zone change can move into today. */
  recentDrinks: WaterLog[];
  wakingHours: WakingHours;
}

export function summarizeForWidget(history: History, profile: Profile, day: DayKey): WidgetSummary {
  const { unitVolume, quickAddMl, wakeTime, sleepTime } = profile;
  const summary = summarizeDay(history, day);
  const recentLogs = [-1, 0, 1].flatMap((offset) =>
    getDayLogs(history.months, shiftDay(day, offset)),
  );

  return {
    day,
    totalMl: summary.waterMl,
    displayedTotal: getDisplayedWaterTotal(summary, unitVolume),
    goalMl: summary.waterGoalMl,
    unit: unitVolume,
    buttonAmountsMl: [quickAddMl[1], quickAddMl[2]],
    lastDrink: summary.waterLogs.at(-1) ?? null,
    recentDrinks: filterLogsByType(recentLogs, 'water'),
    wakingHours: { wakeTime, sleepTime },
  };
}
