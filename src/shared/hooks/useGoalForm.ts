import { useState } from 'react';

import { PROTEIN_GOAL_LIMITS } from '@/domain/limits';
import type { Goals, VolumeUnit } from '@/domain/model';

import { type NumericField, useNumericField } from './useNumericField';
import { useVolumeField, type VolumeField } from './useVolumeField';

export interface GoalForm {
  water: VolumeField;
  protein: NumericField;
  isProteinOn: boolean;
  setIsProteinOn: (isOn: boolean) => void;
  /** Null while a field is invalid. */
  goals: Goals | null;
  isDirty: boolean;
}

/** `fallbackProteinGoalG` fills the protein field when `initialGoals` has protein off. */
export function useGoalForm(
  initialGoals: Goals,
  fallbackProteinGoalG: number,
  unit: VolumeUnit,
): GoalForm {
  const wasProteinOn = initialGoals.proteinGoalG > 0;
  const [isProteinOn, setIsProteinOn] = useState(wasProteinOn);
  const water = useVolumeField('goal', initialGoals.waterGoalMl, unit);
  const protein = useNumericField({
    initialValue: wasProteinOn ? initialGoals.proteinGoalG : fallbackProteinGoalG,
    limits: PROTEIN_GOAL_LIMITS,
    unit: 'g',
  });
  const waterGoalMl = water.valueMl;
  const proteinGoalG = isProteinOn ? protein.value : 0;

  return {
    water,
    protein,
    isProteinOn,
    setIsProteinOn,
    goals: waterGoalMl === null || proteinGoalG === null ? null : { waterGoalMl, proteinGoalG },
    isDirty: water.isDirty || protein.isDirty || isProteinOn !== wasProteinOn,
  };
}
