// The tumbler that the app, the Android widget and the icon draw, in SVG user units.

export const VESSEL_WIDTH = 172;
export const VESSEL_HEIGHT = 276;

export const GLASS_PATH =
  'M18 2H154Q171 2 170 19L156 238Q154 274 120 274H52Q18 274 16 238L2 19Q1 2 18 2Z';
export const INTERIOR_PATH =
  'M21 10H151Q162.5 10 161.8 21L148 237Q146.3 266 119 266H53Q25.7 266 24 237L10.2 21Q9.5 10 21 10Z';
export const REFLECTION_PATH = 'M27 33L37 215';

/** The y of the surface at 0% and at 100%. */
const EMPTY_LEVEL_Y = 266;
export const FULL_LEVEL_Y = 20;

/** The marks at 25%, 50% and 75%. */
export const GRADUATIONS_PATH = 'M136 204.5h9M139 143h9M142 81.5h9';

export const BUBBLES = [
  { x: 66, y: 245, radius: 3.2 },
  { x: 112, y: 233, radius: 5 },
  { x: 124, y: 205, radius: 3 },
  { x: 98, y: 186, radius: 2.6 },
  { x: 58, y: 120, radius: 3.8 },
  { x: 118, y: 92, radius: 3 },
] as const;

/** Returns the y of the surface for `level`, which is clamped to the range 0 to 1. */
export function getSurfaceY(level: number): number {
  'worklet';
  return EMPTY_LEVEL_Y - Math.min(Math.max(level, 0), 1) * (EMPTY_LEVEL_Y - FULL_LEVEL_Y);
}
