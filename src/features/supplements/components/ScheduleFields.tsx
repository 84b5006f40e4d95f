import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERVAL_MIN_LIMITS } from '@/domain/limits';
import { SUPPLEMENT_REMINDER_MODES } from '@/domain/model';
import { AmountField } from '@/shared/components/AmountField';
import { FieldError } from '@/shared/components/FieldError';
import { FieldPair } from '@/shared/components/FieldPair';
import { FixedTimesField } from '@/shared/components/FixedTimesField';
import { Footnote } from '@/shared/components/Footnote';
import { Group } from '@/shared/components/Group';
import { LabeledField } from '@/shared/components/LabeledField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TimeField } from '@/shared/components/TimeField';

import type { SupplementForm } from '../hooks/useSupplementForm';

interface ScheduleFieldsProps {
  form: SupplementForm;
}

/** The reminder window, the reminder mode and that mode's settings. */
export function ScheduleFields({ form }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { selections, select, interval, isWindowValid } = form;

  return (
    <>
      <Group title={t('supplements.editor.window')}>
        <FieldPair>
          <TimeField
            label={t('supplements.editor.windowStart')}
            value={selections.windowStart}
            onChange={(windowStart) => select({ windowStart })}
          />
          <TimeField
            label={t('supplements.editor.windowEnd')}
            value={selections.windowEnd}
            isInvalid={!isWindowValid}
            onChange={(windowEnd) => select({ windowEnd })}
          />
        </FieldPair>
        <FieldError message={isWindowValid ? null : t('supplements.editor.windowError')} />
      </Group>
      <Group title={t('supplements.editor.reminders')}>
        <SegmentedControl
          label={t('supplements.editor.reminders')}
          options={SUPPLEMENT_REMINDER_MODES}
          value={selections.reminderMode}
          getOptionLabel={(mode) => t(`common.reminderMode.${mode}`)}
          onChange={(reminderMode) => select({ reminderMode })}
        />
        {selections.reminderMode === 'fixed' && (
          <FixedTimesField
            times={selections.fixedTimes}
            minCount={selections.dosesPerDay}
            defaultTime={selections.windowStart}
            onChange={(fixedTimes) => select({ fixedTimes })}
          />
        )}
        {selections.reminderMode === 'interval' && (
          <LabeledField label={t('common.interval.label')}>
            <AmountField
              label={t('common.interval.label')}
              field={interval}
              stepSize={INTERVAL_MIN_LIMITS.min}
              hue="dose"
            />
          </LabeledField>
        )}
        <Footnote text={t(`supplements.editor.modeHint.${selections.reminderMode}`)} />
      </Group>
    </>
  );
}
