import { THEME_PREFERENCES, VOLUME_UNITS } from '@/domain/model';
import type { AppRuntime } from '@/services/appRuntime';
import { updateProfile } from '@/store/profileActions';

import type { FakeServices } from '../fakes/createFakeServices';

/** Reads `now` (a local date and time), `fontScale` and `clock` (12 or 24). */
export function applyDeviceOptions(services: FakeServices, query: URLSearchParams): void {
  const now = query.get('now');
  if (now) services.clock.setNow(new Date(now));
  services.deviceSettings.fontScale = Number(query.get('fontScale') ?? 1);
  services.deviceSettings.uses24HourClock = query.get('clock') !== '12';
}

/** Reads `theme` and `unit`. */
export function applyProfileOptions(runtime: AppRuntime, query: URLSearchParams): void {
  const theme = THEME_PREFERENCES.find((value) => value === query.get('theme'));
  const unitVolume = VOLUME_UNITS.find((value) => value === query.get('unit'));
  if (theme || unitVolume) runtime.refreshStore();
  if (theme) updateProfile(runtime.store, { theme });
  if (unitVolume) updateProfile(runtime.store, { unitVolume });
}
