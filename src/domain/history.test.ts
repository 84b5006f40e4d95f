import fc from 'fast-check';

import { listDays } from './days';
import { addLogToMonths, EMPTY_MONTH, getDayLogs, getDayTargets, putDayState } from './history';
import { setTimeZone } from '../../test/support/timeZone';

const EMPTY_MONTHS = { '2027-02': EMPTY_MONTH, '2027-03': EMPTY_MONTH, '2027-04': EMPTY_MONTH };
const INITIAL_GOALS = { waterGoalMl: 2000, proteinGoalG: 100 };

const createLog = (date, index) => ({
  type: 'water',
  id: `log-${index}`,
  amountMl: 250,
  loggedAt: date.toISOString(),
  source: 'app',
});

function createHistory() {
  const dayState = {
    date: '2027-02-10',
    muted: false,
    lastSmartNudgeAt: null,
    waterGoalMl: 3000,
    proteinGoalG: 0,
    dosesDue: { iron: 1 },
  };
  return { months: putDayState(EMPTY_MONTHS, dayState), initialGoals: INITIAL_GOALS };
}

test('assigns each log to exactly its local day in any time zone', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Los_Angeles',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'America/Havana',
    'Australia/Lord_Howe',
  );
  const dates = fc.array(
    fc
      .integer({ min: 0, max: 42 * 96 })
      .map((quarterHours) => new Date(Date.UTC(2027, 1, 25, 0, quarterHours * 15))),
    { minLength: 30, maxLength: 80 },
  );
  fc.assert(
    fc.property(timeZones, dates, (timeZone, logDates) => {
      setTimeZone(timeZone);
      const logs = logDates.map(createLog);
      const months = logs.reduce(addLogToMonths, EMPTY_MONTHS);
      const dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });

      const actual = listDays('2027-02-23', '2027-04-10').flatMap((day) =>
        getDayLogs(months, day).map((log) => `${day} ${log.id}`),
      );

      const expected = logs.map((log) => `${dayFormat.format(new Date(log.loggedAt))} ${log.id}`);
      expect(actual.sort()).toEqual(expected.sort());
    }),
    { seed: 1402, numRuns: 60 },
  );
});

test('uses the latest earlier snapshot for a day without one', () => {
  expect(getDayTargets(createHistory(), '2027-04-02')).toMatchObject({
    waterGoalMl: 3000,
    dosesDue: { iron: 1 },
  });
});

test('uses the onboarding goals and no doses for a day before every snapshot', () => {
  expect(getDayTargets(createHistory(), '2027-02-09')).toEqual({
    waterGoalMl: 2000,
    proteinGoalG: 100,
    dosesDue: {},
  });
});

test('throws when a log is added to a month that is not loaded', () => {
  expect(() => addLogToMonths({}, createLog(new Date('2027-02-10T12:00Z'), 0))).toThrow(
    'month 2027-02 must be loaded before it is written',
  );
});
