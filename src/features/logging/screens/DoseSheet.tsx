import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function DoseSheet(): ReactNode {
  return <AppText>DoseSheet</AppText>;
}
