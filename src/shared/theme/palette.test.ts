import { PALETTES } from './palette';

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s', (_scheme, palette) => {
  test.each(['neutral', 'water', 'protein', 'dose', 'success', 'warning', 'danger'])(
    '%s text has a contrast of 4.5 with every colour that it is paired with',
    (hue) => {
      const backgrounds = [palette.page, palette.surface, palette.inverse, palette[hue].tint];
      const contrasts = backgrounds.map((color) => calculateContrast(palette[hue].text, color));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
