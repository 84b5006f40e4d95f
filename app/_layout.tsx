import type { ReactNode } from 'react';

import { AppShell } from '@/features/shell/components/AppShell';
import { RootStack } from '@/features/shell/components/RootStack';

export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/screens/RenderErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
