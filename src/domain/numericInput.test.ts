import fc from 'fast-check';

import { DOSE_AMOUNT_LIMITS, PROTEIN_LOG_LIMITS, WATER_LOG_ML_LIMITS } from './limits';
import { parseNumericInput } from './numericInput';

const SEED = { seed: 1401 };
const parseWater = (text) => parseNumericInput(text, WATER_LOG_ML_LIMITS, '.');
const parseProtein = (text) => parseNumericInput(text, PROTEIN_LOG_LIMITS, '.');
const parseDose = (text, decimalSeparator = '.') =>
  parseNumericInput(text, DOSE_AMOUNT_LIMITS, decimalSeparator);

test.each(['22,5', '22.5', ' 22.5 ', '22.50', '022.5', '２２．５', '٢٢٫٥'])(
  'reads protein %j as 22.5',
  (text) => {
    expect(parseProtein(text).value).toBe(22.5);
  },
);

test.each(['1,000', '1.000', '1 000', '1\u00a0000', '1\u202f000', '1’000', '1000', '1000.'])(
  'reads water %j as 1000',
  (text) => {
    expect(parseWater(text).value).toBe(1000);
  },
);

test.each([
  ['.5', '.', 0.5],
  ['1,000', '.', 1000],
  ['1.000', '.', 1],
  ['1,000', ',', 1],
  ['1.000', ',', 1000],
  ['0,125', '.', 0.125],
  ['1,000.5', ',', 1000.5],
  ['1.000,5', '.', 1000.5],
  ['1,00,000', '.', 100_000],
])('reads dose %j with decimal separator %j as %d', (text, decimalSeparator, expected) => {
  expect(parseDose(text, decimalSeparator).value).toBe(expected);
});

test.each([
  '1,2,3',
  '-30',
  '1e3',
  'abc',
  '.',
  '1 2',
  '0x10',
  '1..5',
  '250 oz',
  '½',
  '1½',
  '10²',
  'Infinity',
])('reports %j as malformed', (text) => {
  expect(parseWater(text).error).toBe('malformed');
});

test.each(['', '   '])('reports %j as empty', (text) => {
  expect(parseWater(text).error).toBe('empty');
});

test.each(['0', '2001', '9'.repeat(400)])('reports water %j as out of range', (text) => {
  expect(parseWater(text).error).toBe('outOfRange');
});

test.each(['1.5', '1,00'])('rejects the fraction of %j in an integer field', (text) => {
  expect(parseWater(text).error).toBe('tooManyDecimals');
});

test('reads back any dose that the locale formats', () => {
  const locales = fc.constantFrom(
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['de-CH', '.'],
    ['en-IN', '.'],
    ['ar-EG', '٫'],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      locales,
      (thousandths, [languageTag, separator]) => {
        const value = thousandths / 1000;
        expect(parseDose(value.toLocaleString(languageTag), separator).value).toBe(value);
      },
    ),
    { ...SEED, numRuns: 500 },
  );
});

test('returns an error or a value within the limits for any text', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,- ') }));
  fc.assert(
    fc.property(texts, (text) => {
      const { value, error } = parseProtein(text);
      expect(error === null ? value >= 0.5 && value <= 300 : value === null).toBe(true);
    }),
    { ...SEED, numRuns: 2000 },
  );
});
