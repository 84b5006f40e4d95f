export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds `ratio` to a percentage that reads 100 only when `ratio` is at least 1. */
export function toPercent(ratio: number): number {
  const percent = Math.round(ratio * 100);
  return ratio < 1 ? Math.min(percent, 99) : percent;
}
