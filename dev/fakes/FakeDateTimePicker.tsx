import { type ReactNode, useState } from 'react';

import { toDayKey } from '@/domain/days';
import { toTimeOfDay } from '@/domain/timeOfDay';
import type { DateTimePickerProps } from '@/services/services';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { TextField } from '@/shared/components/TextField';

/** Takes `HH:mm` or `YYYY-MM-DD` as text, in place of the phone's picker. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, value, onConfirm, onCancel } = props;
  const [text, setText] = useState(mode === 'time' ? toTimeOfDay(value) : toDayKey(value));
  const date = new Date(
    mode === 'time'
      ? `${toDayKey(value)}T${text.padStart(5, '0')}`
      : `${text}T${toTimeOfDay(value)}`,
  );
  const isValid = !Number.isNaN(date.getTime());
  const format = mode === 'time' ? 'HH:mm' : 'YYYY-MM-DD';

  return (
    <Dialog title={title} onClose={onCancel}>
      <TextField
        label="Picker value"
        value={text}
        onChangeText={setText}
        errorMessage={isValid ? null : `Use the format ${format}.`}
      />
      <Button title="Done" isDisabled={!isValid} onPress={() => onConfirm(date)} />
      <Button title="Cancel" variant="tinted" onPress={onCancel} />
    </Dialog>
  );
}
