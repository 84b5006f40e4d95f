import { createAppRuntime } from '@/services/appRuntime';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { applyScenario, type ScenarioName } from '../../dev/scenarios/scenarios';

/** A Thursday. A time without an offset is local to the current time zone. */
const DEFAULT_NOW = '2027-01-14T14:10';

export interface TestOptions {
  now?: string;
  scenario?: ScenarioName;
  /** The services of an earlier runtime, to simulate a restart. Overrides the other options. */
  services?: FakeServices;
}

/** Installs Jest's fake timers, so the fake clock moves only when a test moves it. */
export function createTestServices({
  now = DEFAULT_NOW,
  scenario = 'onboarded',
}: TestOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices();
  services.clock.setNow(new Date(now));
  applyScenario(services, scenario);
  return services;
}

/** Creates a runtime with a loaded store. It has no subscribers until `runtime.start()`. */
export function createTestRuntime(options: TestOptions = {}) {
  const services = options.services ?? createTestServices(options);
  const runtime = createAppRuntime(services);
  runtime.refreshStore();
  return { runtime, services, store: runtime.store };
}
