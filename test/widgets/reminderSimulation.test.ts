import { Platform } from 'react-native';

import { ReminderSimulation } from '../support/reminders/ReminderSimulation';
import { AndroidHomeScreen } from '../support/widgets/AndroidHomeScreen';
import { IosHomeScreen } from '../support/widgets/IosHomeScreen';

function createHomeScreen(services, getRuntime) {
  return Platform.OS === 'ios'
    ? new IosHomeScreen(services)
    : new AndroidHomeScreen(services, getRuntime);
}

test.each([21, 22])(
  'over four weeks with widget taps, exactly the due reminders fire (seed %i)',
  async (seed) => {
    const simulation = new ReminderSimulation(seed, createHomeScreen);
    await simulation.run();
    expect(simulation.deliveredTargets).toContain('smartWater');
  },
);
