import type { ComponentType } from 'react';

import type { ThemePreference } from '@/domain/model';
import type { LocaleSettings } from '@/i18n/formatters';

import type { FileStore } from './fileStore';
import type { Notifier } from './notifier';
import type { WidgetStore } from './widgetStore';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Returns the IANA name of the zone that `Date` uses for local time. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  /** True while the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export type HapticEffect = 'tick' | 'light' | 'selection' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface DeviceSettings extends LocaleSettings {
  /** The system text size, where 1 is the default. */
  fontScale: number;
  /** True where the region measures in oz and lb. */
  usesUsUnits: boolean;
}

export interface SystemUi {
  /** Applies the theme to native views, and `backgroundColor` to the window behind the app. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the phone. Each entry point supplies its own. */
export interface Services {
  fileStore: FileStore;
  notifier: Notifier;
  widgetStore: WidgetStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  systemUi: SystemUi;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId(): string;
  getDeviceSettings(): DeviceSettings;
}
