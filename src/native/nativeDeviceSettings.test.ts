import { getCalendars, getLocales } from 'expo-localization';

import { readDeviceSettings } from './nativeDeviceSettings';

jest.mock('expo-localization', () => ({
  Weekday: { MONDAY: 2 },
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('converts the settings of a US phone', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', decimalSeparator: '.', measurementSystem: 'us' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);
  expect(readDeviceSettings()).toMatchObject({
    languageTag: 'en-US',
    usesUsUnits: true,
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test('uses defaults for the fields that the phone reports as null', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en', decimalSeparator: null, measurementSystem: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  expect(readDeviceSettings()).toMatchObject({
    decimalSeparator: '.',
    usesUsUnits: false,
    uses24HourClock: true,
    firstWeekday: 1,
  });
});
