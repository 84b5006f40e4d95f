import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function SupplementsScreen(): ReactNode {
  return <AppText>SupplementsScreen</AppText>;
}
