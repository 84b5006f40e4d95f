/** Every test starts in this zone. */
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
