import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

export function SupplementEditorScreen(): ReactNode {
  return <AppText>SupplementEditorScreen</AppText>;
}
