import { getPeriod, listWeekRows, shiftByPeriods } from './periods';

const SUNDAY = 0;
const MONDAY = 1;

describe('getPeriod', () => {
  it.each([
    [MONDAY, { firstDay: '2027-01-04', lastDay: '2027-01-10' }],
    [SUNDAY, { firstDay: '2027-01-10', lastDay: '2027-01-16' }],
  ])('starts the week of Sunday 2027-01-10 on weekday %i', (firstWeekday, expectedWeek) => {
    expect(getPeriod('week', '2027-01-10', firstWeekday)).toEqual(expectedWeek);
  });

  it('ends February on the 29th in a leap year', () => {
    expect(getPeriod('month', '2028-02-10', MONDAY).lastDay).toBe('2028-02-29');
  });
});

describe('shiftByPeriods', () => {
  it('keeps the weekday across a daylight saving transition', () => {
    expect(shiftByPeriods('week', '2027-03-29', -1)).toBe('2027-03-22');
  });

  it('uses the last day of a shorter month', () => {
    expect(shiftByPeriods('month', '2027-03-31', -1)).toBe('2027-02-28');
  });
});

describe('listWeekRows', () => {
  it.each([
    ['2027-02-01', 4],
    ['2027-01-01', 5],
    ['2027-05-01', 6],
  ])('covers the month of %s with %i rows', (day, expectedRowCount) => {
    expect(listWeekRows(getPeriod('month', day, MONDAY), MONDAY)).toHaveLength(expectedRowCount);
  });

  it('starts the first row on the first weekday', () => {
    const [firstRow] = listWeekRows(getPeriod('month', '2027-01-01', SUNDAY), SUNDAY);
    expect(firstRow[0]).toBe('2026-12-27');
  });
});
