import { clamp } from './arithmetic';
import type { ActivityLevel, Goals, Profile } from './model';
import { DEFAULT_QUICK_ADD_ML } from './volume';

export const DEFAULT_GOALS: Goals = { waterGoalMl: 2000, proteinGoalG: 100 };

export const DEFAULT_PROFILE: Profile = {
  ...DEFAULT_GOALS,
  id: '',
  lastProteinGoalG: DEFAULT_GOALS.proteinGoalG,
  weightKg: null,
  unitWeight: 'kg',
  activity: 'moderate',
  wakeTime: '07:00',
  sleepTime: '23:00',
  unitVolume: 'ml',
  quickAddMl: DEFAULT_QUICK_ADD_ML.ml,
  theme: 'system',
  haptics: true,
  onboarded: false,
};

const WATER_ML_PER_KG = 35;
const WATER_GOAL_STEP_ML = 50;
const ACTIVITY_WATER_ML: Record<ActivityLevel, number> = { low: 0, moderate: 350, high: 700 };
const PROTEIN_G_PER_KG: Record<ActivityLevel, number> = { low: 0.8, moderate: 1.2, high: 1.6 };

export function suggestGoals(weightKg: number, activity: ActivityLevel): Goals {
  const waterMl = weightKg * WATER_ML_PER_KG + ACTIVITY_WATER_ML[activity];
  const roundedWaterMl = Math.round(waterMl / WATER_GOAL_STEP_ML) * WATER_GOAL_STEP_ML;
  return {
    waterGoalMl: clamp(roundedWaterMl, 1000, 5000),
    proteinGoalG: Math.round(weightKg * PROTEIN_G_PER_KG[activity]),
  };
}
