import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function HistoryScreen(): ReactNode {
  return <AppText>HistoryScreen</AppText>;
}
