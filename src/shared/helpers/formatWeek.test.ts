import { getPeriod } from '@/domain/periods';
import { createFormatters } from '@/i18n/formatters';

import { formatWeek } from './formatWeek';

it.each([
  ['en-GB', '2027-01-11', '11–17 January'],
  ['en-US', '2027-01-11', 'January 11–17'],
  ['en-GB', '2026-12-28', '28 Dec – 3 Jan'],
  ['en-GB', '2026-12-14', '14–20 Dec 2026'],
  ['en-GB', '2026-11-30', '30 Nov – 6 Dec 2026'],
  ['ja-JP', '2027-10-04', '10月4日 – 10月10日'],
])('formats in %s the week of %s as %s', (languageTag, day, expectedText) => {
  const locale = { languageTag, decimalSeparator: '.', uses24HourClock: true, firstWeekday: 1 };
  const text = formatWeek(getPeriod('week', day, 1), '2027-01-14', createFormatters(locale));
  expect(text).toBe(expectedText);
});
