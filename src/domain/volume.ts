import { calculateSum, clamp, roundToDecimals } from './arithmetic';
import type { NumericLimits } from './limits';
import type { Profile, VolumeUnit } from './model';

export const ML_PER_OZ = 29.5735;

/** Returns `amountMl` as it is displayed in `unit`: whole ml, or oz to one decimal. */
export function convertFromMl(amountMl: number, unit: VolumeUnit): number {
  return unit === 'ml' ? Math.round(amountMl) : roundToDecimals(amountMl / ML_PER_OZ, 1);
}

/** Adds the displayed values, so that eight logs of 8 oz read 64 oz. */
export function sumDisplayedVolumes(amountsMl: readonly number[], unit: VolumeUnit): number {
  return roundToDecimals(calculateSum(amountsMl.map((ml) => convertFromMl(ml, unit))), 1);
}

/** Logs round up and goals round down, so that rounding never costs a goal. */
export function convertLogToMl(amount: number, unit: VolumeUnit): number {
  return unit === 'ml' ? amount : Math.ceil(amount * ML_PER_OZ);
}

export function convertGoalToMl(amount: number, unit: VolumeUnit): number {
  return unit === 'ml' ? amount : Math.floor(amount * ML_PER_OZ);
}

export function convertVolumeLimits(limitsMl: NumericLimits, unit: VolumeUnit): NumericLimits {
  if (unit === 'ml') return limitsMl;
  const max = convertFromMl(limitsMl.max, unit);
  return { min: clamp(convertFromMl(limitsMl.min, unit), 0.1, max), max, decimalCount: 1 };
}

export const DEFAULT_QUICK_ADD_ML: Record<VolumeUnit, Profile['quickAddMl']> = {
  ml: [150, 250, 500],
  oz: [convertLogToMl(8, 'oz'), convertLogToMl(12, 'oz'), convertLogToMl(16, 'oz')],
};

/** Replaces each default amount with the default of `toUnit`. Edited amounts keep their volume. */
export function convertQuickAddAmounts(
  amountsMl: Profile['quickAddMl'],
  fromUnit: VolumeUnit,
  toUnit: VolumeUnit,
): Profile['quickAddMl'] {
  const convertAmount = (index: 0 | 1 | 2): number =>
    amountsMl[index] === DEFAULT_QUICK_ADD_ML[fromUnit][index]
      ? DEFAULT_QUICK_ADD_ML[toUnit][index]
      : amountsMl[index];
  return [convertAmount(0), convertAmount(1), convertAmount(2)];
}
