import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function ProfileScreen(): ReactNode {
  return <AppText>ProfileScreen</AppText>;
}
