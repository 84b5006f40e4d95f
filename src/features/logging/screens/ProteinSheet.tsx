import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function ProteinSheet(): ReactNode {
  return <AppText>ProteinSheet</AppText>;
}
