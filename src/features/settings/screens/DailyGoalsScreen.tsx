import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function DailyGoalsScreen(): ReactNode {
  return <AppText>DailyGoalsScreen</AppText>;
}
