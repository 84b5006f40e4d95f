import type { ComponentType } from 'react';
import { createPortal } from 'react-dom';

import { AppRoot } from '@/AppRoot';
import { createAppRuntime } from '@/services/appRuntime';

import { DeviceControls } from './DeviceControls';
import { LocalStorageFileStore } from './LocalStorageFileStore';
import { CONTROLS_ELEMENT_ID, PhoneFrame } from './PhoneFrame';
import { applyDeviceOptions, applyProfileOptions } from './previewOptions';
import { runSteps } from './runSteps';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { Gallery } from '../gallery/Gallery';
import { WidgetGallery } from '../widgets/WidgetGallery';
import { WidgetPanel } from '../widgets/WidgetPanel';

/** A window at least this wide shows the phone frame. In a narrower one the app fills the page. */
const MIN_DESKTOP_WIDTH = 760;

/** Creates the real app on fake services, as the page's query configures them. */
function createApp(): ComponentType {
  const query = new URLSearchParams(location.search);
  const fileStore = query.has('scenario') ? new MemoryFileStore() : new LocalStorageFileStore();
  const services = createFakeServices(fileStore);
  applyDeviceOptions(services, query);
  // End-to-end tests run in the top window, also when the app is in the phone frame.
  [window, parent].forEach((scope) => Object.assign(scope, { fakeServices: services }));

  performance.mark('app-start');
  const runtime = createAppRuntime(services);
  applyProfileOptions(runtime, query);
  addEventListener('pagehide', () => services.lifecycle.setActive(false));
  suppressClickAfterDrag();
  void runSteps(query.getAll('step'));

  const controlsElement = parent.document.getElementById(CONTROLS_ELEMENT_ID);
  const controls = (
    <>
      <DeviceControls services={services} />
      <section>
        <h2>Widgets</h2>
        <WidgetPanel runtime={runtime} services={services} />
      </section>
    </>
  );
  return function PreviewApp() {
    return (
      <>
        <AppRoot runtime={runtime} />
        {controlsElement && createPortal(controls, controlsElement)}
      </>
    );
  };
}

export function createPreviewRoot(): ComponentType {
  if (location.pathname === '/gallery') return Gallery;
  if (location.pathname === '/gallery/widgets') return WidgetGallery;
  return innerWidth >= MIN_DESKTOP_WIDTH ? PhoneFrame : createApp();
}
