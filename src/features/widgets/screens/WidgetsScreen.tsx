import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function WidgetsScreen(): ReactNode {
  return <AppText>WidgetsScreen</AppText>;
}
