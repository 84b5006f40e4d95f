import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function TodayScreen(): ReactNode {
  return <AppText>TodayScreen</AppText>;
}
