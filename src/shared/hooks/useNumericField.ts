import { t } from 'i18next';
import { useState } from 'react';

import { clamp, roundToDecimals } from '@/domain/arithmetic';
import type { NumericLimits } from '@/domain/limits';
import { type NumericInputError, parseNumericInput } from '@/domain/numericInput';
import type { Formatters } from '@/i18n/formatters';

import { useFormatters } from './useFormatters';
import { useStoreState } from './useStoreState';

interface NumericFieldOptions {
  initialValue: number | null;
  limits: NumericLimits;
  /** Shown beside the value and in error messages. */
  unit: string;
}

export interface NumericField {
  text: string;
  unit: string;
  limits: NumericLimits;
  /** Null while `text` is invalid. */
  value: number | null;
  /** Null while the field is valid, or empty and not yet edited. */
  errorMessage: string | null;
  isDirty: boolean;
  setText: (text: string) => void;
  setValue: (value: number) => void;
  /** Returns to `initialValue`. */
  reset: () => void;
  /** Shows the error of a field that was left empty. */
  revealError: () => void;
  /** Adds `delta`, within the limits. An invalid field counts as 0, and a step to 0 is ignored. */
  step: (delta: number) => void;
}

function describeError(
  error: NumericInputError,
  { limits, unit }: NumericFieldOptions,
  formatters: Formatters,
): string {
  const range = {
    min: formatters.formatNumber(limits.min),
    max: formatters.formatAmount(limits.max, unit),
  };
  if (error === 'malformed') return t('common.numberError.malformed', range);
  if (error !== 'tooManyDecimals') return t('common.numberError.outOfRange', range);
  return limits.decimalCount === 0
    ? t('common.numberError.wholeNumber')
    : t('common.numberError.decimals', { count: limits.decimalCount });
}

/** Holds the text of a numeric input, and parses and validates it on each change. */
export function useNumericField(options: NumericFieldOptions): NumericField {
  const { initialValue, limits, unit } = options;
  const formatters = useFormatters();
  const decimalSeparator = useStoreState((state) => state.deviceSettings.decimalSeparator);
  const [editedText, setEditedText] = useState<string | null>(null);

  const initialText = initialValue === null ? '' : formatters.formatInput(initialValue);
  const text = editedText ?? initialText;
  const { value, error } = parseNumericInput(text, limits, decimalSeparator);
  const isErrorVisible = error !== null && (editedText !== null || text !== '');
  const setValue = (newValue: number): void => setEditedText(formatters.formatInput(newValue));

  return {
    text,
    unit,
    limits,
    value,
    errorMessage: isErrorVisible ? describeError(error, options, formatters) : null,
    isDirty: text !== initialText,
    setText: setEditedText,
    setValue,
    reset: () => setEditedText(null),
    revealError: () => setEditedText(text),
    step(delta) {
      const sum = roundToDecimals((value ?? 0) + delta, limits.decimalCount);
      if (sum > 0) setValue(clamp(sum, limits.min, limits.max));
    },
  };
}
