export const SPACE = { xxs: 2, xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const RADIUS = {
  iconTile: 14,
  control: 16,
  tile: 20,
  card: 24,
  sheet: 30,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
/** The minimum height of text fields and full-width buttons. */
export const FIELD_HEIGHT = 52;
