import { createStore, type StoreApi } from 'zustand/vanilla';

import { toDayKey } from '@/domain/days';
import type { LoadedMonths } from '@/domain/history';
import type { DayKey, IntakeLog } from '@/domain/model';
import { DEFAULT_GOALS, DEFAULT_PROFILE } from '@/domain/profile';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import type { NotificationPermission } from '@/services/notifier';
import type { DeviceSettings, Services } from '@/services/services';

import type { MainData } from './storage/format';
import type { ReadFailure } from './storage/readDataFile';
import { createRepository, type Repository } from './storage/repository';

/** An addition has only `added`, a deletion only `removed`, and an edit both. */
export interface LogChange {
  removed: IntakeLog[];
  added: IntakeLog[];
}

export interface AppState extends MainData {
  months: LoadedMonths;
  /** The change that Undo reverts, while its toast is visible. */
  lastChange: LogChange | null;

  /** Refreshed each minute and on resume. Screens read this, never the clock. */
  nowMs: number;
  today: DayKey;
  timeZone: string;
  deviceSettings: DeviceSettings;
  formatters: Formatters;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;

  /** False until the main file and the current months are in memory. */
  isLoaded: boolean;
  readFailure: ReadFailure | null;
  hasSaveFailed: boolean;
}

type StoreServices = Pick<Services, 'clock' | 'createId' | 'fileStore' | 'getDeviceSettings'>;

/** Actions are functions that take the store as their first parameter. */
export interface AppStore extends StoreApi<AppState> {
  services: StoreServices;
  repository: Repository;
}

export const INITIAL_MAIN_DATA: MainData = {
  profile: DEFAULT_PROFILE,
  initialGoals: DEFAULT_GOALS,
  onboardedAt: null,
  firstUseAt: null,
  presets: [],
  supplements: [],
  reminderSettings: {
    water: { target: 'water', mode: 'smart', fixedTimes: [], intervalMin: null },
    protein: { target: 'protein', mode: 'off', fixedTimes: [], intervalMin: null },
  },
  scheduledNotifications: [],
  importedWidgetLogIds: [],
  streakCheckpoint: null,
  recovery: null,
};

export function createAppStore(services: StoreServices): AppStore {
  const timeZone = services.clock.getTimeZone();
  const now = services.clock.getNow();
  const deviceSettings = services.getDeviceSettings();

  const store = createStore<AppState>(() => ({
    ...INITIAL_MAIN_DATA,
    months: {},
    lastChange: null,
    nowMs: now.getTime(),
    today: toDayKey(now),
    timeZone,
    deviceSettings,
    formatters: createFormatters(deviceSettings),
    notificationPermission: null,
    isLoaded: false,
    readFailure: null,
    hasSaveFailed: false,
  }));

  const repository = createRepository(services.fileStore, (recovery) =>
    store.setState((state) => ({ recovery: state.recovery === 'lost' ? 'lost' : recovery })),
  );
  return { ...store, services, repository };
}
