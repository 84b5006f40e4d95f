import { createFormatters } from './formatters';
import { initializeI18n } from './initializeI18n';

const US_LOCALE = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
};
const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};

beforeAll(initializeI18n);

test.each([
  [5, 'g', '5 g'],
  [0.5, 'tablet', '0.5 tablets'],
  [1, 'capsule', '1 capsule'],
  [1000, 'IU', '1,000 IU'],
])('formats a dose of %d %s as %j', (doseAmount, doseUnit, expected) => {
  expect(createFormatters(US_LOCALE).formatDose({ doseAmount, doseUnit })).toBe(expected);
});

test('formats numbers with the separators of the locale', () => {
  expect(createFormatters(GERMAN_LOCALE).formatNumber(1250.5)).toBe('1.250,5');
});

test('formats editable text without group separators', () => {
  expect(createFormatters(GERMAN_LOCALE).formatInput(1250.5)).toBe('1250,5');
});

test('follows the 12-hour setting', () => {
  expect(createFormatters(US_LOCALE).formatTimeOfDay('00:05')).toMatch(/^12:05\sAM$/);
});

test('follows the 24-hour setting in a 12-hour locale', () => {
  expect(createFormatters({ ...US_LOCALE, uses24HourClock: true }).formatTimeOfDay('00:05')).toBe(
    '00:05',
  );
});
