import type { ReactNode } from 'react';

import type { TimeOfDay } from '@/domain/model';
import { combineDayAndTime, toTimeOfDay } from '@/domain/timeOfDay';

import { useRuntime } from '../providers/RuntimeProvider';

/** No zone changes its offset on this day, so every wall-clock time exists on it. */
const REFERENCE_DAY = '2024-01-15';

interface TimePickerProps {
  title: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  /** Called after a confirmation and after a cancellation. */
  onClose: () => void;
}

/** The phone's time picker, open while it is mounted. */
export function TimePicker({ title, value, onChange, onClose }: TimePickerProps): ReactNode {
  const { DateTimePicker } = useRuntime().services;

  function confirmTime(date: Date): void {
    onClose();
    onChange(toTimeOfDay(date));
  }

  return (
    <DateTimePicker
      mode="time"
      title={title}
      value={combineDayAndTime(REFERENCE_DAY, value)}
      onConfirm={confirmTime}
      onCancel={onClose}
    />
  );
}
