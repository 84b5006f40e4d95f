import type { Goals, VolumeUnit } from '@/domain/model';
import type { Formatters } from '@/i18n/formatters';

/** "2,800 ml · 84 g", without the protein goal when it is off. */
export function describeGoals(goals: Goals, unit: VolumeUnit, formatters: Formatters): string {
  const water = formatters.formatVolume(goals.waterGoalMl, unit);
  return goals.proteinGoalG === 0
    ? water
    : `${water} · ${formatters.formatAmount(goals.proteinGoalG, 'g')}`;
}
