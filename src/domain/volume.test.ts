import {
  convertFromMl,
  convertGoalToMl,
  convertLogToMl,
  convertQuickAddAmounts,
  sumDisplayedVolumes,
} from './volume';

test('rounds a log of 16.9 oz up to 500 ml', () => {
  expect(convertLogToMl(16.9, 'oz')).toBe(500);
});

test('rounds a goal of 64 oz down to 1892 ml', () => {
  expect(convertGoalToMl(64, 'oz')).toBe(1892);
});

test('reads back every log that is typed in oz', () => {
  const amounts = Array.from({ length: 676 }, (_, index) => (index + 1) / 10);
  expect(amounts.map((amount) => convertFromMl(convertLogToMl(amount, 'oz'), 'oz'))).toEqual(
    amounts,
  );
});

test('sums eight logs of 8 oz to 64 oz', () => {
  expect(sumDisplayedVolumes(Array(8).fill(237), 'oz')).toBe(64);
});

test('replaces the default amounts with 8, 12 and 16 oz', () => {
  expect(convertQuickAddAmounts([150, 250, 500], 'ml', 'oz')).toEqual([237, 355, 474]);
});

test('restores the default ml amounts', () => {
  expect(convertQuickAddAmounts([237, 355, 474], 'oz', 'ml')).toEqual([150, 250, 500]);
});

test('keeps the volume of an edited amount', () => {
  expect(convertQuickAddAmounts([150, 330, 500], 'ml', 'oz')).toEqual([237, 330, 474]);
});
