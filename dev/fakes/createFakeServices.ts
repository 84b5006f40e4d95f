import type { ThemePreference } from '@/domain/model';
import type {
  DeviceSettings,
  HapticEffect,
  Haptics,
  Services,
  SystemUi,
} from '@/services/services';

import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifier } from './FakeNotifier';
import { FakeWidgetStore } from './FakeWidgetStore';
import { MemoryFileStore } from './MemoryFileStore';

class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

class FakeSystemUi implements SystemUi {
  theme: { preference: ThemePreference; backgroundColor: string } | null = null;
  isSplashScreenVisible = true;

  applyTheme(preference: ThemePreference, backgroundColor: string): void {
    this.theme = { preference, backgroundColor };
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

export interface FakeServices extends Services {
  fileStore: MemoryFileStore;
  notifier: FakeNotifier;
  widgetStore: FakeWidgetStore;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  haptics: FakeHaptics;
  systemUi: FakeSystemUi;
  /** Mutable. The app reads it on start and on resume. */
  deviceSettings: DeviceSettings;
}

export function createFakeServices(fileStore = new MemoryFileStore()): FakeServices {
  const clock = new FakeClock();
  const deviceSettings: DeviceSettings = {
    languageTag: 'en-GB',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
    fontScale: 1,
    usesUsUnits: false,
  };

  return {
    fileStore,
    notifier: new FakeNotifier(clock),
    widgetStore: new FakeWidgetStore(clock),
    clock,
    lifecycle: new FakeLifecycle(),
    haptics: new FakeHaptics(),
    systemUi: new FakeSystemUi(),
    DateTimePicker: FakeDateTimePicker,
    deviceSettings,
    createId: () => crypto.randomUUID(),
    getDeviceSettings: () => ({ ...deviceSettings }),
  };
}
