import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_AMOUNT_LIMITS, INTERVAL_MIN_LIMITS } from '@/domain/limits';
import type { Supplement } from '@/domain/model';
import { getDefaultReminderWindow } from '@/domain/supplements';
import { validateFixedTimes } from '@/domain/validation';
import { type NameField, useNameField } from '@/shared/hooks/useNameField';
import { type NumericField, useNumericField } from '@/shared/hooks/useNumericField';
import { useStoreState } from '@/shared/hooks/useStoreState';
import type { SupplementFields } from '@/store/supplementActions';

const DEFAULT_INTERVAL_MIN = 120;

/** The fields that are chosen with a control instead of typed. */
type Selections = Omit<SupplementFields, 'name' | 'doseAmount' | 'intervalMin'>;

export interface SupplementForm {
  name: NameField;
  doseAmount: NumericField;
  interval: NumericField;
  selections: Selections;
  select: (changes: Partial<Selections>) => void;
  isWindowValid: boolean;
  isDirty: boolean;
  /** True while the form shows an error. */
  isSaveBlocked: boolean;
  /** Returns the fields to save, or null after showing the errors of fields left empty. */
  validate: () => SupplementFields | null;
}

export function useSupplementForm(supplement: Supplement | undefined): SupplementForm {
  const { t } = useTranslation();
  const profile = useStoreState((state) => state.profile);
  const [changes, setChanges] = useState<Partial<Selections>>({});
  const selections: Selections = {
    doseUnit: 'mg',
    dosesPerDay: 1,
    reminderMode: 'off',
    fixedTimes: [],
    ...getDefaultReminderWindow(profile),
    ...supplement,
    ...changes,
  };
  const { doseUnit, dosesPerDay, reminderMode, fixedTimes, windowStart, windowEnd } = selections;

  const name = useNameField(supplement?.name ?? '', 'required');
  const doseAmount = useNumericField({
    initialValue: supplement?.doseAmount ?? null,
    limits: DOSE_AMOUNT_LIMITS,
    unit: t(`common.doseUnit.${doseUnit}`, { count: DOSE_AMOUNT_LIMITS.max }),
  });
  const interval = useNumericField({
    initialValue: supplement?.intervalMin ?? DEFAULT_INTERVAL_MIN,
    limits: INTERVAL_MIN_LIMITS,
    unit: t('common.interval.unit'),
  });

  const isWindowValid = windowStart < windowEnd;
  const isReminderValid = {
    off: true,
    fixed: validateFixedTimes(fixedTimes, dosesPerDay) === null,
    interval: interval.value !== null,
  }[reminderMode];

  function validate(): SupplementFields | null {
    name.revealError();
    doseAmount.revealError();
    if (name.value === null || doseAmount.value === null) return null;
    return {
      ...selections,
      name: name.value,
      doseAmount: doseAmount.value,
      fixedTimes: [...new Set(fixedTimes)],
      intervalMin: reminderMode === 'interval' ? interval.value : null,
    };
  }

  return {
    name,
    doseAmount,
    interval,
    selections,
    select: (newChanges) => setChanges({ ...changes, ...newChanges }),
    isWindowValid,
    isDirty:
      Object.keys(changes).length > 0 || name.isDirty || doseAmount.isDirty || interval.isDirty,
    isSaveBlocked:
      !isWindowValid ||
      !isReminderValid ||
      name.errorMessage !== null ||
      doseAmount.errorMessage !== null,
    validate,
  };
}
