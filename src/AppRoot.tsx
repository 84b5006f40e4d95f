import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppRuntime } from '@/services/appRuntime';
import { RuntimeProvider } from '@/shared/providers/RuntimeProvider';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  runtime: AppRuntime;
}

export function AppRoot({ runtime }: AppRootProps): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
