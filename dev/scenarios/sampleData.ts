import type { Profile, ProteinPreset, Supplement } from '@/domain/model';
import { DEFAULT_PROFILE } from '@/domain/profile';
import { convertGoalToMl, DEFAULT_QUICK_ADD_ML } from '@/domain/volume';
import { convertToKg } from '@/domain/weight';

export const SAMPLE_PROFILE: Profile = {
  ...DEFAULT_PROFILE,
  id: 'sample-profile',
  weightKg: 70,
  waterGoalMl: 2800,
  proteinGoalG: 84,
  onboarded: true,
};

export const ATHLETE_PROFILE: Profile = {
  ...SAMPLE_PROFILE,
  weightKg: convertToKg(233, 'lb'),
  unitWeight: 'lb',
  activity: 'high',
  wakeTime: '05:30',
  sleepTime: '22:00',
  waterGoalMl: convertGoalToMl(148, 'oz'),
  proteinGoalG: 176,
  unitVolume: 'oz',
  quickAddMl: DEFAULT_QUICK_ADD_ML.oz,
};

export const SAMPLE_PRESETS: ProteinPreset[] = [
  { id: 'whey', label: 'Whey shake', grams: 24 },
  { id: 'yogurt', label: 'Greek yogurt', grams: 17 },
  { id: 'chicken', label: 'Chicken breast', grams: 46 },
];

export const LONG_PRESETS: ProteinPreset[] = [
  ...SAMPLE_PRESETS,
  { id: 'oats', label: 'Overnight oats with skyr and blueberries', grams: 32.5 },
  { id: 'steak', label: 'Steak', grams: 112.25 },
  { id: 'eggs', label: 'Three eggs', grams: 19 },
];

function createSupplement(
  name: string,
  [doseAmount, doseUnit]: [number, Supplement['doseUnit']],
  [windowStart, windowEnd]: [string, string],
  fixedTimes: string[],
): Supplement {
  return {
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    doseAmount,
    doseUnit,
    dosesPerDay: fixedTimes.length,
    windowStart,
    windowEnd,
    reminderMode: 'fixed',
    fixedTimes,
    intervalMin: null,
    active: true,
    createdAt: '2016-01-01T00:00:00.000Z',
  };
}

export const SAMPLE_SUPPLEMENTS: Supplement[] = [
  createSupplement('Vitamin D', [1000, 'IU'], ['07:00', '10:00'], ['08:00']),
  createSupplement('Creatine', [5, 'g'], ['08:00', '12:00'], ['09:00']),
  createSupplement('Omega-3', [2, 'capsule'], ['08:00', '20:00'], ['08:00', '18:00']),
  createSupplement('Magnesium', [300, 'mg'], ['20:00', '22:30'], ['21:30']),
];

export const ATHLETE_SUPPLEMENTS: Supplement[] = [
  ...SAMPLE_SUPPLEMENTS,
  createSupplement('Electrolytes', [1, 'scoop'], ['06:00', '18:00'], ['06:00', '17:00']),
  createSupplement('Beta-alanine', [1.6, 'g'], ['06:00', '20:00'], ['06:00', '12:00', '19:00']),
  createSupplement('Zinc', [0.5, 'tablet'], ['19:00', '21:00'], ['20:00']),
  createSupplement('Vitamin B12', [500, 'mcg'], ['07:00', '10:00'], ['08:00']),
];

export const OVERFULL_SUPPLEMENTS: Supplement[] = [
  createSupplement(
    'Glucosamine with chondroitin and MSM 900',
    [100_000, 'mcg'],
    ['07:00', '23:00'],
    ['07:00', '10:00', '13:00', '15:00', '19:00', '22:00'],
  ),
  ...ATHLETE_SUPPLEMENTS,
  createSupplement(
    'Methylsulfonylmethanehydroxymethylbutyra',
    [3, 'tablet'],
    ['07:00', '23:00'],
    ['16:00'],
  ),
  createSupplement('Iron', [14, 'mg'], ['07:00', '09:00'], ['07:30']),
  createSupplement('Cod liver oil', [10, 'ml'], ['12:00', '14:00'], ['13:00']),
];
