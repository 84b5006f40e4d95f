import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { AppRuntime } from '@/services/appRuntime';
import type { WidgetStore } from '@/services/widgetStore';

import { createAndroidWidgetStore } from './android/androidWidgetStore';
import { handleWidgetEvent } from './android/handleWidgetEvent';
import { renderIosWidget } from './ios/iosWidgetLayout';
import { createIosWidgetStore } from './ios/iosWidgetStore';
import { WIDGET_NAME } from './widgetIdentity';
import { createNativeFileStore } from '../nativeFileStore';

export function createNativeWidgetStore(): WidgetStore {
  return Platform.OS === 'android'
    ? createAndroidWidgetStore(createNativeFileStore('widget-taps'))
    : createIosWidgetStore(createWidget(WIDGET_NAME, renderIosWidget));
}

/** Registers the headless task that receives the Android widget's events. */
export function registerWidgetTask(runtime: AppRuntime): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler((event) => handleWidgetEvent(runtime, event));
}
