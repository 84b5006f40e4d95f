import { getCalendars } from 'expo-localization';

import { startMinuteTimer } from '@/services/minuteTimer';
import type { Clock } from '@/services/services';

const EVICTION_INSTANT_COUNT = 40;
const EVICTION_SPACING_MS = 60 * 24 * 60 * 60 * 1000;

/**
 * Hermes keeps the UTC offsets of the previous zone in a 32-entry cache while the process lives
 * (facebook/hermes#1751). Querying 40 distant instants evicts every entry.
 */
function evictUtcOffsetCache(): void {
  for (let index = 0; index < EVICTION_INSTANT_COUNT; index += 1) {
    new Date(index * EVICTION_SPACING_MS).getTimezoneOffset();
  }
}

function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createNativeClock(): Clock {
  let knownTimeZone = readTimeZone();
  const getNow = (): Date => new Date();

  return {
    getNow,
    getTimeZone() {
      const timeZone = readTimeZone();
      if (timeZone !== knownTimeZone) evictUtcOffsetCache();
      knownTimeZone = timeZone;
      return timeZone;
    },
    subscribe: (listener) => startMinuteTimer(getNow, listener),
  };
}
