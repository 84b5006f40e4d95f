import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function SettingsMenuScreen(): ReactNode {
  return <AppText>SettingsMenuScreen</AppText>;
}
