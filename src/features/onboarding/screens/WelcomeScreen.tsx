import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function WelcomeScreen(): ReactNode {
  return <AppText>WelcomeScreen</AppText>;
}
