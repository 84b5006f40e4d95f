import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface TallyProps {
  current: string;
  /** What follows the slash, as in "84 g". */
  target: string;
}

/** "62 / 84 g", with the current value emphasised. */
export function Tally({ current, target }: TallyProps): ReactNode {
  return (
    <AppText variant="figure">
      {current}
      <AppText variant="label" tone="secondary" maxScale={1.5}>
        {` / ${target}`}
      </AppText>
    </AppText>
  );
}
