import { AppRoot } from '@/AppRoot';
import { createAppRuntime } from '@/services/appRuntime';
import type { ComponentType } from 'react';

import { LocalStorageFileStore } from './LocalStorageFileStore';
import { applyDeviceOptions, applyProfileOptions } from './previewOptions';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { applyScenario, isScenarioName } from '../scenarios/scenarios';
import { WidgetGallery } from '../widgets/WidgetGallery';
import { WidgetPanel } from '../widgets/WidgetPanel';

declare global {
  var fakeServices: FakeServices | undefined;
}

/** Creates the real app on fake services, as the page's query configures them. */
export function createPreviewApp(): ComponentType {
  if (location.pathname === '/gallery/widgets') return WidgetGallery;
  const query = new URLSearchParams(location.search);
  const scenario = query.get('scenario');
  const services = createFakeServices(
    scenario ? new MemoryFileStore() : new LocalStorageFileStore(),
  );
  globalThis.fakeServices = services;

  applyDeviceOptions(services, query);
  if (query.get('os') === 'android') services.widgetStore.requestPin = async () => false;
  if (isScenarioName(scenario)) applyScenario(services, scenario);
  const runtime = createAppRuntime(services);
  applyProfileOptions(runtime, query);
  addEventListener('pagehide', () => services.lifecycle.setActive(false));

  return function PreviewApp() {
    return (
      <>
        <AppRoot runtime={runtime} />
        {query.has('widgets') && (
          <aside style={{ padding: 16, overflow: 'auto' }}>
            <WidgetPanel runtime={runtime} services={services} />
          </aside>
        )}
      </>
    );
  };
}
