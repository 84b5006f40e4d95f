import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function InsightsScreen(): ReactNode {
  return <AppText>InsightsScreen</AppText>;
}
