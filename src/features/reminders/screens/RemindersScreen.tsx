import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function RemindersScreen(): ReactNode {
  return <AppText>RemindersScreen</AppText>;
}
