import { suggestGoals } from './profile';

test.each([
  [70, 'low', 2450, 56],
  [70, 'moderate', 2800, 84],
  [70, 'high', 3150, 112],
  [61, 'low', 2150, 49],
  [20, 'low', 1000, 16],
  [150, 'high', 5000, 240],
])(
  'suggests for %d kg and %s activity %d ml and %d g',
  (weightKg, activity, waterGoalMl, proteinGoalG) => {
    expect(suggestGoals(weightKg, activity)).toEqual({ waterGoalMl, proteinGoalG });
  },
);
