export const profile = {
  weight: 'Weight',
  weightUnit: 'Weight unit',
  activity: 'Activity',
  activityLevel: { low: 'Low', moderate: 'Moderate', high: 'High' },
  activityHint: {
    low: 'Mostly sitting, short walks',
    moderate: 'Exercise a few days a week',
    high: 'Hard training most days',
  },
  suggestedFor: {
    low: 'Suggested for {{weight}} and low activity.',
    moderate: 'Suggested for {{weight}} and moderate activity.',
    high: 'Suggested for {{weight}} and high activity.',
  },
  wakingHours: 'Your day',
  wakeTime: 'Wake up',
  sleepTime: 'Bedtime',
  sameTimeError: 'Choose a bedtime that differs from your wake-up time.',
  waterGoal: 'Water goal',
  proteinGoal: 'Protein goal',
  trackProtein: 'Track protein',
  volumeUnit: 'Units',
} as const;
