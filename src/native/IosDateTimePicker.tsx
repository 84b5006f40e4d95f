import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/services/services';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

export function IosDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        maximumDate={maximumDate}
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button title={t('common.done')} onPress={() => onConfirm(selectedDate)} />
      <Button title={t('common.cancel')} variant="tinted" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
