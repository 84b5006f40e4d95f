import { THEME_PREFERENCES, VOLUME_UNITS } from '@/domain/model';
import type { AppRuntime } from '@/services/appRuntime';
import { createAppStore } from '@/store/appStore';
import { updateProfile } from '@/store/profileActions';
import { MAIN_FILE_NAME } from '@/store/storage/format';
import { loadStore, saveStore } from '@/store/storageActions';

import type { FakeServices } from '../fakes/createFakeServices';
import { applyScenario, isScenarioName } from '../scenarios/scenarios';

export const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;

function findOption<Option extends string>(
  options: readonly Option[],
  value: string | null,
): Option | undefined {
  return options.find((option) => option === value);
}

function saveVolumeUnit(services: FakeServices, query: URLSearchParams): void {
  const unitVolume = findOption(VOLUME_UNITS, query.get('unit'));
  if (!unitVolume) return;
  const store = createAppStore(services);
  loadStore(store);
  updateProfile(store, { unitVolume });
  saveStore(store);
}

function injectStorageFault({ fileStore }: FakeServices, fault: string | null): void {
  if (fault === 'diskFull') fileStore.isDiskFull = true;
  if (fault === 'unreadable') fileStore.unreadableFileNames.add(MAIN_FILE_NAME);
  if (fault === 'corrupt') fileStore.writeFile(MAIN_FILE_NAME, '{"schemaVer');
  if (fault === 'newerVersion') fileStore.writeFile(MAIN_FILE_NAME, '{"schemaVersion":999}');
}

/** Reads `now`, `fontScale`, `clock`, `os`, `scenario`, `unit`, `permission` and `fault`. */
export function applyDeviceOptions(services: FakeServices, query: URLSearchParams): void {
  const now = query.get('now');
  if (now) services.clock.setNow(new Date(now));
  services.deviceSettings.fontScale = Number(query.get('fontScale') ?? 1);
  services.deviceSettings.uses24HourClock = query.get('clock') !== '12';
  if (query.get('os') === 'android') services.widgetStore.requestPin = async () => false;

  const scenario = query.get('scenario');
  if (isScenarioName(scenario)) applyScenario(services, scenario);
  saveVolumeUnit(services, query);
  const { notifier, fileStore } = services;
  // The fake notifier does not persist, so a reload keeps the answer that onboarding gave.
  if (fileStore.hasFile(MAIN_FILE_NAME)) notifier.permission = 'granted';
  notifier.permission = findOption(PERMISSIONS, query.get('permission')) ?? notifier.permission;
  injectStorageFault(services, query.get('fault'));
}

/** Reads `theme`, and the `renderError` fault. */
export function applyProfileOptions(runtime: AppRuntime, query: URLSearchParams): void {
  const theme = findOption(THEME_PREFERENCES, query.get('theme'));
  if (theme) {
    runtime.refreshStore();
    runtime.store.setState(({ profile }) => ({ profile: { ...profile, theme } }));
  }
  if (query.get('fault') === 'renderError') {
    const formatDay = (): never => {
      throw new Error('simulated render error');
    };
    runtime.store.setState(({ formatters }) => ({ formatters: { ...formatters, formatDay } }));
  }
}
