import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/shared/components/AmountField';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useVolumeField } from '@/shared/hooks/useVolumeField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { createWaterLog } from '@/store/logActions';

import { LogSheet } from '../components/LogSheet';
import { useEditedLog } from '../hooks/useEditedLog';
import { useLogForm } from '../hooks/useLogForm';

export function WaterSheet(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const editedLog = useEditedLog('water');
  const amount = useVolumeField('log', editedLog?.amountMl ?? null, unit);
  const form = useLogForm(editedLog, [amount]);

  function saveWater(): void {
    if (amount.valueMl === null) return amount.revealError();
    const log = createWaterLog(store, amount.valueMl, form.logTime.instant);
    form.submit({ ...log, source: editedLog?.source ?? log.source });
  }

  return (
    <LogSheet
      title={t(editedLog ? 'logging.editWater' : 'common.water')}
      form={form}
      onSave={saveWater}
    >
      <AmountField
        label={t('logging.amount')}
        field={amount}
        stepSize={amount.stepSize}
        hue="water"
        autoFocus={!editedLog}
      />
    </LogSheet>
  );
}
