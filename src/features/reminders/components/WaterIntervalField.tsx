import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERVAL_MIN_LIMITS } from '@/domain/limits';
import { AmountField } from '@/shared/components/AmountField';
import { Footnote } from '@/shared/components/Footnote';
import { LabeledField } from '@/shared/components/LabeledField';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateReminderSetting } from '@/store/reminderActions';

const STEP_MIN = 15;
/** A value that is replaced sooner than this was only part of what the user was typing. */
const TYPING_TIMEOUT_MS = 2000;

interface WaterIntervalFieldProps {
  initialIntervalMin: number;
}

/** Saves each valid interval as it is entered. */
export function WaterIntervalField({ initialIntervalMin }: WaterIntervalFieldProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { formatTimeOfDay } = useFormatters();
  const { wakeTime, sleepTime } = useStoreState((state) => state.profile);
  // Typing 500 passes through 50, so invalid text restores the last value that was left to stand.
  const [confirmedIntervalMin, setConfirmedIntervalMin] = useState(initialIntervalMin);
  const field = useNumericField({
    initialValue: confirmedIntervalMin,
    limits: INTERVAL_MIN_LIMITS,
    unit: t('common.interval.unit'),
  });
  const intervalMin = field.value ?? confirmedIntervalMin;

  useEffect(() => {
    updateReminderSetting(store, 'water', { intervalMin });
    const timer = setTimeout(() => setConfirmedIntervalMin(intervalMin), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [store, intervalMin]);

  const noteValues = {
    intervalMin,
    wakeTime: formatTimeOfDay(wakeTime),
    sleepTime: formatTimeOfDay(sleepTime),
  };
  return (
    <>
      <LabeledField label={t('common.interval.label')}>
        <AmountField
          label={t('common.interval.label')}
          field={field}
          stepSize={STEP_MIN}
          hue="water"
        />
      </LabeledField>
      <Footnote
        text={t(
          `reminders.note.${field.errorMessage ? 'intervalNotSaved' : 'interval'}`,
          noteValues,
        )}
      />
    </>
  );
}
