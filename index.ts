import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/native/createNativeServices';
import { registerWidgetTask } from '@/native/widgets/nativeWidgets';
import { createAppRuntime } from '@/services/appRuntime';

void preventAutoHideAsync();

const runtime = createAppRuntime(createNativeServices());
registerWidgetTask(runtime);
registerRootComponent(() => createElement(AppRoot, { runtime }));
