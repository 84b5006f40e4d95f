import { roundToDecimals } from './arithmetic';
import { type NumericLimits, WEIGHT_KG_LIMITS } from './limits';
import type { WeightUnit } from './model';

const KG_PER_LB = 0.45359237;

export const WEIGHT_LIMITS: Record<WeightUnit, NumericLimits> = {
  kg: WEIGHT_KG_LIMITS,
  lb: { ...WEIGHT_KG_LIMITS, min: 44.09, max: 771.62 },
};

/** The result is not rounded, so that `convertFromKg` returns the typed value. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  const weight = unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
  return roundToDecimals(weight, WEIGHT_KG_LIMITS.decimalCount);
}
