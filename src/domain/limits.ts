/** The inclusive range and the precision that a numeric field accepts. */
export interface NumericLimits {
  min: number;
  max: number;
  decimalCount: number;
}

export const WATER_LOG_ML_LIMITS: NumericLimits = { min: 1, max: 2000, decimalCount: 0 };
export const WATER_GOAL_ML_LIMITS: NumericLimits = { min: 500, max: 10_000, decimalCount: 0 };
export const PROTEIN_LOG_LIMITS: NumericLimits = { min: 0.5, max: 300, decimalCount: 2 };
export const PROTEIN_GOAL_LIMITS: NumericLimits = { min: 10, max: 600, decimalCount: 0 };
export const WEIGHT_KG_LIMITS: NumericLimits = { min: 20, max: 350, decimalCount: 2 };
export const DOSE_AMOUNT_LIMITS: NumericLimits = { min: 0.001, max: 100_000, decimalCount: 3 };
export const DOSES_PER_DAY_LIMITS: NumericLimits = { min: 1, max: 6, decimalCount: 0 };
export const INTERVAL_MIN_LIMITS: NumericLimits = { min: 15, max: 480, decimalCount: 0 };

export const MAX_TEXT_LENGTH = 40;
export const MAX_FIXED_TIME_COUNT = 12;
export const MAX_ACTIVE_SUPPLEMENT_COUNT = 50;
export const MAX_PRESET_COUNT = 50;

export function assertWithinLimits(name: string, value: number, limits: NumericLimits): void {
  const isIntegerRequired = limits.decimalCount === 0;
  const isInRange = value >= limits.min && value <= limits.max;
  if (!isInRange || (isIntegerRequired && !Number.isInteger(value))) {
    const type = isIntegerRequired ? 'an integer' : 'a number';
    throw new RangeError(
      `${name} must be ${type} from ${limits.min} to ${limits.max}, received ${value}`,
    );
  }
}
