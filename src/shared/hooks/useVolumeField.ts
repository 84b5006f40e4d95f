import { useState } from 'react';

import { clamp } from '@/domain/arithmetic';
import { WATER_GOAL_ML_LIMITS, WATER_LOG_ML_LIMITS } from '@/domain/limits';
import type { VolumeUnit } from '@/domain/model';
import {
  convertFromMl,
  convertGoalToMl,
  convertLogToMl,
  convertVolumeLimits,
} from '@/domain/volume';

import { type NumericField, useNumericField } from './useNumericField';

const VOLUME_RULES = {
  log: { limitsMl: WATER_LOG_ML_LIMITS, convertToMl: convertLogToMl },
  goal: { limitsMl: WATER_GOAL_ML_LIMITS, convertToMl: convertGoalToMl },
};

const STEP_SIZES: Record<VolumeUnit, number> = { ml: 50, oz: 1 };

export interface VolumeField extends NumericField {
  /** Null while the text is invalid. */
  valueMl: number | null;
  stepSize: number;
  /** Sets an exact volume, which is displayed in whichever unit applies. */
  setValueMl: (valueMl: number) => void;
}

/** A numeric field that is typed in `unit` and stored in ml. */
export function useVolumeField(
  kind: keyof typeof VOLUME_RULES,
  initialMl: number | null,
  unit: VolumeUnit,
): VolumeField {
  const { limitsMl, convertToMl } = VOLUME_RULES[kind];
  const [assignedMl, setAssignedMl] = useState<number | null>(null);
  const exactMl = assignedMl ?? initialMl;
  const initialValue = exactMl === null ? null : convertFromMl(exactMl, unit);
  const field = useNumericField({
    initialValue,
    limits: convertVolumeLimits(limitsMl, unit),
    unit,
  });

  function getValueMl(): number | null {
    if (field.value === null) return null;
    // 250 ml reads 8.5 oz, which converts to 252 ml. An unchanged amount keeps its volume.
    if (field.value === initialValue) return exactMl;
    return clamp(convertToMl(field.value, unit), limitsMl.min, limitsMl.max);
  }

  return {
    ...field,
    valueMl: getValueMl(),
    stepSize: STEP_SIZES[unit],
    isDirty: field.isDirty || exactMl !== initialMl,
    setValueMl(valueMl) {
      setAssignedMl(valueMl);
      field.reset();
    },
  };
}
