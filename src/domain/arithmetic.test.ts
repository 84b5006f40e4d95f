import { toPercent } from './arithmetic';

test.each([
  [2795, 99],
  [2800, 100],
  [1650, 59],
  [2900, 104],
])('shows %d of 2800 as %d percent', (amount, expected) => {
  expect(toPercent(amount / 2800)).toBe(expected);
});
