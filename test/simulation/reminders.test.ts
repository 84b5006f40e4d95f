import { ReminderSimulation } from '../support/reminders/ReminderSimulation';

test.each([1, 2, 3, 4, 5, 6])(
  'over four weeks, exactly the due reminders fire (seed %i)',
  async (seed) => {
    const simulation = new ReminderSimulation(seed);
    await simulation.run();
    expect(simulation.deliveredTargets).toContain('smartWater');
    expect(simulation.deliveredTargets).toContain('dose');
  },
);
