import type { NumericLimits } from './limits';

export type NumericInputError = 'empty' | 'malformed' | 'tooManyDecimals' | 'outOfRange';

export type NumericInputResult =
  { value: number; error: null } | { value: null; error: NumericInputError };

interface Digits {
  integer: string;
  fraction: string;
}

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or of two before the last as in `1,00,000`, then an optional fraction. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d\d\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;
/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and full-width digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeInput(text: string): string {
  return Array.from(text, convertToAsciiDigit)
    .join('')
    .replace(/[’٬]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/\s/g, ' ')
    .trim();
}

function splitDigits(text: string, limits: NumericLimits, decimalSeparator: string): Digits | null {
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  const grouped = GROUPED_PATTERN.exec(text);
  // `1,000` matches both patterns. It is a fraction only where the field takes three decimals
  // and the separator is the phone's decimal separator.
  const isFractionPossible = limits.decimalCount >= 3 && text.includes(decimalSeparator);
  if (grouped && !(ungrouped && isFractionPossible)) {
    return { integer: (grouped[1] ?? '').replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  }
  if (ungrouped && /\d/.test(text)) {
    return { integer: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
  }
  return null;
}

/** Parses the text of any numeric field. `decimalSeparator` is the phone's. */
export function parseNumericInput(
  text: string,
  limits: NumericLimits,
  decimalSeparator: string,
): NumericInputResult {
  const normalizedText = normalizeInput(text);
  if (normalizedText === '') return { value: null, error: 'empty' };

  const digits = splitDigits(normalizedText, limits, normalizeInput(decimalSeparator));
  if (!digits) return { value: null, error: 'malformed' };

  // An integer field rejects trailing zeros too, since `1,00` is probably a mistyped `1,000`.
  const fraction = limits.decimalCount === 0 ? digits.fraction : digits.fraction.replace(/0+$/, '');
  const value = Number(`0${digits.integer}.${fraction}`);
  if (value < limits.min || value > limits.max) return { value: null, error: 'outOfRange' };
  if (fraction.length > limits.decimalCount) return { value: null, error: 'tooManyDecimals' };
  return { value, error: null };
}
