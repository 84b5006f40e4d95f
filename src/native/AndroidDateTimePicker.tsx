import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/services';
import { useStoreState } from '@/shared/hooks/useStoreState';

/** Adapts Android's imperative dialog: it opens on mount and is dismissed on unmount. */
export function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { uses24HourClock, firstWeekday } = useStoreState((state) => state.deviceSettings);

  // A later render must not open the dialog again, which would reset the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
