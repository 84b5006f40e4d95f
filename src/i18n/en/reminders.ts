export const reminders = {
  notification: {
    waterTitle: 'Time for water',
    smartBody: "You're {{deficit}} behind pace",
    waterBody: 'A glass now keeps you on track',
    addWater: 'Add {{amount}}',
    proteinTitle: 'Time for protein',
    proteinBody: 'Log what you’ve had so far',
    doseTitle: 'Time for {{name}}',
    doseBody: 'Take {{dose}}',
    doseGroupTitle: 'Time for {{count}} supplements',
    take: 'Take',
    takeAll: 'Take all',
    renewalTitle: 'Your reminders are running out',
    renewalBody: 'Open Brimful to keep your reminders coming',
  },
  channel: { water: 'Water', protein: 'Protein', dose: 'Supplements', renewal: 'Reminder status' },
} as const;
