import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { areWakingHoursValid, type WakingHours } from '@/domain/pace';

import { FieldError } from '../FieldError';
import { FieldPair } from '../FieldPair';
import { TimeField } from '../TimeField';

interface WakingHoursFieldsProps {
  hours: WakingHours;
  onChange: (hours: WakingHours) => void;
}

export function WakingHoursFields({ hours, onChange }: WakingHoursFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isValid = areWakingHoursValid(hours);
  return (
    <>
      <FieldPair>
        <TimeField
          label={t('profile.wakeTime')}
          value={hours.wakeTime}
          onChange={(wakeTime) => onChange({ ...hours, wakeTime })}
        />
        <TimeField
          label={t('profile.sleepTime')}
          value={hours.sleepTime}
          isInvalid={!isValid}
          onChange={(sleepTime) => onChange({ ...hours, sleepTime })}
        />
      </FieldPair>
      <FieldError message={isValid ? null : t('profile.sameTimeError')} />
    </>
  );
}
