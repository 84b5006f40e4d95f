import { MAX_FIXED_TIME_COUNT, MAX_TEXT_LENGTH } from './limits';
import type { TimeOfDay } from './model';

/** Trims a name or label and collapses line breaks and repeated spaces. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function validateText(text: string): 'empty' | 'tooLong' | null {
  const characterCount = Array.from(normalizeText(text)).length;
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_TEXT_LENGTH ? 'tooLong' : null;
}

export function validateFixedTimes(
  times: readonly TimeOfDay[],
  minCount: number,
): 'duplicate' | 'tooFew' | 'tooMany' | null {
  if (new Set(times).size < times.length) return 'duplicate';
  if (times.length < minCount) return 'tooFew';
  return times.length > MAX_FIXED_TIME_COUNT ? 'tooMany' : null;
}
