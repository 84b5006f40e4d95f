import { Platform } from 'react-native';

import { filterLogsByType } from '@/domain/logs';
import { type AppRuntime, createAppRuntime } from '@/services/appRuntime';
import { createAppStore } from '@/store/appStore';
import { saveStore } from '@/store/storageActions';

import { AndroidHomeScreen } from './AndroidHomeScreen';
import { IosHomeScreen } from './IosHomeScreen';
import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { createTestServices, type TestOptions } from '../createTestRuntime';

export const ADD_250 = 'Add 250 ml of water';
export const ADD_500 = 'Add 500 ml of water';
export const UNDO = /^Undo/;
export const MONDAY = '2027-01-11';

/** The shipped widgets of the preset's platform, and an app process that can be ended. */
export async function createPhone(options: TestOptions = {}) {
  const services = createTestServices({ now: `${MONDAY}T08:00`, ...options });
  let runtime: AppRuntime | null = null;
  const getRuntime = () => (runtime ??= createAppRuntime(services));
  const homeScreen =
    Platform.OS === 'ios'
      ? new IosHomeScreen(services)
      : new AndroidHomeScreen(services, getRuntime);

  /** Starts or resumes the app without its store subscribers. */
  async function openApp() {
    services.lifecycle.setActive(true);
    await getRuntime().resume();
    return getRuntime();
  }

  /** Ends the process without saving. */
  function killProcess() {
    runtime = null;
    services.fileStore.remainingMutationCount = Infinity;
    services.lifecycle.setActive(false);
  }

  /** Does what the subscribers do after a change, and ends the process. */
  async function closeApp() {
    await getRuntime().widgets.publish();
    await getRuntime().reminders.replan();
    saveStore(getRuntime().store);
    killProcess();
  }

  /** Reads a copy of the files, so that it shows only what a new process would find. */
  function listSavedDrinks() {
    const fileStore = new MemoryFileStore(services.fileStore.files);
    const { repository } = createAppStore({ ...services, fileStore });
    repository.readMainData();
    const months = [...new Set(repository.listMonths())].sort();
    return filterLogsByType(
      months.flatMap((month) => repository.readMonth(month).logs),
      'water',
    );
  }

  await openApp();
  await closeApp();

  return {
    services,
    homeScreen,
    getRuntime,
    openApp,
    closeApp,
    killProcess,
    listSavedDrinks,
    listSavedAmounts: () => listSavedDrinks().map(({ amountMl }) => amountMl),
    readTotal: () => homeScreen.view().texts[0],
    setTime: (time: string) => services.clock.setNow(new Date(time)),
  };
}
