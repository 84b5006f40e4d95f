import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform } from 'react-native';

import type { AppLifecycle, Services, SystemUi } from '@/services/services';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createNativeClock } from './nativeClock';
import { readDeviceSettings } from './nativeDeviceSettings';
import { createNativeFileStore } from './nativeFileStore';
import { nativeHaptics } from './nativeHaptics';
import { createNativeNotifier } from './nativeNotifier';
import { createNativeWidgetStore } from './widgets/nativeWidgets';

const lifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

const systemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: hide,
};

export function createNativeServices(): Services {
  return {
    fileStore: createNativeFileStore('brimful'),
    notifier: createNativeNotifier(),
    widgetStore: createNativeWidgetStore(),
    clock: createNativeClock(),
    lifecycle,
    haptics: nativeHaptics,
    systemUi,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    createId: randomUUID,
    getDeviceSettings: readDeviceSettings,
  };
}
