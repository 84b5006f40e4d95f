import { type ReactNode, useState } from 'react';

import type { TimeOfDay } from '@/domain/model';

import { PickerButton } from './PickerButton';
import { TimePicker } from './TimePicker';
import { useFormatters } from '../hooks/useFormatters';

interface TimeFieldProps {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  /** Replaces the formatted time, as in "Now". */
  valueText?: string;
  isInvalid?: boolean;
}

export function TimeField({
  label,
  value,
  onChange,
  valueText,
  isInvalid,
}: TimeFieldProps): ReactNode {
  const { formatTimeOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText ?? formatTimeOfDay(value)}
        icon="time-outline"
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
