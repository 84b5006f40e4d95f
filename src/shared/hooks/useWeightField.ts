import { useState } from 'react';

import { roundToDecimals } from '@/domain/arithmetic';
import type { WeightUnit } from '@/domain/model';
import { convertFromKg, convertToKg, WEIGHT_LIMITS } from '@/domain/weight';

import { type NumericField, useNumericField } from './useNumericField';

export interface WeightField extends NumericField {
  unit: WeightUnit;
  /** Null while the text is empty or invalid. */
  weightKg: number | null;
  setUnit: (unit: WeightUnit) => void;
}

export function useWeightField(initialKg: number | null, initialUnit: WeightUnit): WeightField {
  const [unit, setUnit] = useState(initialUnit);
  const [isTyped, setIsTyped] = useState(false);
  const initialValue = initialKg === null ? null : convertFromKg(initialKg, initialUnit);
  const field = useNumericField({ initialValue, limits: WEIGHT_LIMITS[unit], unit });
  const weightKg = field.value === null ? null : convertToKg(field.value, unit);

  return {
    ...field,
    unit,
    weightKg,
    isDirty: field.isDirty || unit !== initialUnit,
    setText(text) {
      setIsTyped(true);
      field.setText(text);
    },
    setUnit(newUnit) {
      setUnit(newUnit);
      // Someone who types 180 and then selects lb means 180 lb, so typed text is not converted.
      if (isTyped || weightKg === null) return;
      field.setValue(roundToDecimals(convertFromKg(weightKg, newUnit), 1));
    },
  };
}
