import { t } from 'i18next';

import { toPercent } from '@/domain/arithmetic';
import type { WaterLog } from '@/domain/model';
import { convertFromMl } from '@/domain/volume';
import type { WidgetSummary } from '@/domain/widgetSummary';
import type { Formatters } from '@/i18n/formatters';

export interface WidgetButtonFace {
  amountMl: number;
  title: string;
  titleWithUnit: string;
  label: string;
}

/** The text and the level that a widget shows. */
export interface WidgetFace {
  level: number;
  isGoalMet: boolean;
  total: string;
  goal: string;
  percent: string;
  lastDrink: string;
  label: string;
  buttons: WidgetButtonFace[];
  /** Set while the day's last drink is one that a widget logged. */
  undo: { log: WaterLog; label: string } | null;
}

export function describeWidget(summary: WidgetSummary, formatters: Formatters): WidgetFace {
  const { totalMl, displayedTotal, goalMl, unit, lastDrink } = summary;
  const formatVolume = (amountMl: number): string => formatters.formatVolume(amountMl, unit);
  const isGoalMet = totalMl >= goalMl;
  const values = {
    total: formatters.formatNumber(displayedTotal),
    goal: formatVolume(goalMl),
    percent: formatters.formatNumber(toPercent(totalMl / goalMl)),
  };

  return {
    level: totalMl / goalMl,
    isGoalMet,
    total: values.total,
    goal: t('widgets.face.goal', values),
    percent: t('widgets.face.percent', values),
    lastDrink: lastDrink
      ? t('widgets.face.lastDrink', { time: formatters.formatTime(lastDrink.loggedAt) })
      : t('widgets.face.noDrinks'),
    label: t(isGoalMet ? 'widgets.face.goalMetLabel' : 'widgets.face.progressLabel', values),
    buttons: summary.buttonAmountsMl.map((amountMl) => ({
      amountMl,
      title: t('widgets.face.add', {
        amount: formatters.formatNumber(convertFromMl(amountMl, unit)),
      }),
      titleWithUnit: t('widgets.face.add', { amount: formatVolume(amountMl) }),
      label: t('widgets.face.addLabel', { amount: formatVolume(amountMl) }),
    })),
    undo:
      lastDrink?.source === 'widget'
        ? {
            log: lastDrink,
            label: t('widgets.face.undoLabel', { amount: formatVolume(lastDrink.amountMl) }),
          }
        : null,
  };
}
