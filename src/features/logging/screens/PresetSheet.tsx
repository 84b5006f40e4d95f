import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function PresetSheet(): ReactNode {
  return <AppText>PresetSheet</AppText>;
}
