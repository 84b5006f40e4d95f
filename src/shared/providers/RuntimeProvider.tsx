import { createContext, type ReactNode, use } from 'react';

import type { AppRuntime } from '@/services/appRuntime';

const RuntimeContext = createContext<AppRuntime | null>(null);

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
