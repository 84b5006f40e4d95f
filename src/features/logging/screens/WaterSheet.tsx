import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function WaterSheet(): ReactNode {
  return <AppText>WaterSheet</AppText>;
}
