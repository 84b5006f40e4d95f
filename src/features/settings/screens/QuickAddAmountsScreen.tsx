import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function QuickAddAmountsScreen(): ReactNode {
  return <AppText>QuickAddAmountsScreen</AppText>;
}
