import { playHaptic } from '@/services/logFeedback';
import type { HapticEffect } from '@/services/services';

import { useRuntime } from '../providers/RuntimeProvider';

/** Returns a function that plays a haptic unless haptics are off. Logs play theirs themselves. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { store, services } = useRuntime();
  return (effect) => playHaptic(store, services.haptics, effect);
}
