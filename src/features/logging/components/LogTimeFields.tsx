import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDayKey } from '@/domain/days';
import { combineDayAndTime } from '@/domain/timeOfDay';
import { FieldError } from '@/shared/components/FieldError';
import { FieldPair } from '@/shared/components/FieldPair';
import { PickerButton } from '@/shared/components/PickerButton';
import { TimeField } from '@/shared/components/TimeField';
import { formatRelativeDay } from '@/shared/helpers/formatRelativeDay';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

import type { LogTime } from '../hooks/useLogTime';

interface LogTimeFieldsProps {
  logTime: LogTime;
}

export function LogTimeFields({ logTime }: LogTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  const formatters = useFormatters();
  const today = useStoreState((state) => state.today);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { day, time, instant, isInFuture, select } = logTime;

  function confirmDate(date: Date): void {
    setIsDatePickerOpen(false);
    select(toDayKey(date), time);
  }

  return (
    <>
      <FieldPair>
        <PickerButton
          label={t('logging.date')}
          valueText={formatRelativeDay(day, today, formatters)}
          icon="calendar-clear-outline"
          onPress={() => setIsDatePickerOpen(true)}
        />
        <TimeField
          label={t('logging.time')}
          value={time}
          valueText={instant ? undefined : t('logging.now')}
          isInvalid={isInFuture}
          onChange={(newTime) => select(day, newTime)}
        />
      </FieldPair>
      <FieldError message={isInFuture ? t('logging.futureError') : null} />
      {isDatePickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('logging.date')}
          value={combineDayAndTime(day, '12:00')}
          maximumDate={combineDayAndTime(today, '23:59')}
          onConfirm={confirmDate}
          onCancel={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
}
