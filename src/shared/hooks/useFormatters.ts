import type { Formatters } from '@/i18n/formatters';

import { useStoreState } from './useStoreState';

export function useFormatters(): Formatters {
  return useStoreState((state) => state.formatters);
}
