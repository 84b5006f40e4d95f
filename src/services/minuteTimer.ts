import { MS_PER_MINUTE } from '@/domain/timeOfDay';

import type { Unsubscribe } from './services';

/** Calls `listener` at the start of each minute of the time that `getNow` returns. */
export function startMinuteTimer(getNow: () => Date, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const delayMs = MS_PER_MINUTE - (getNow().getTime() % MS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}
