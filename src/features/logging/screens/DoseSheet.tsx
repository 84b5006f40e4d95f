import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_AMOUNT_LIMITS } from '@/domain/limits';
import type { Supplement } from '@/domain/model';
import { filterActiveSupplements } from '@/domain/supplements';
import { AmountField } from '@/shared/components/AmountField';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { getSupplementName } from '@/shared/helpers/describeLogChange';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { createDoseLog } from '@/store/logActions';

import { LogSheet } from '../components/LogSheet';
import { useEditedLog } from '../hooks/useEditedLog';
import { useLogForm } from '../hooks/useLogForm';

export function DoseSheet(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const supplements = useStoreState((state) => state.supplements);
  const activeSupplements = filterActiveSupplements(supplements);
  const editedLog = useEditedLog('dose');
  const [selectedSupplement, setSelectedSupplement] = useState(activeSupplements[0]);
  // An edited log keeps its own amount and unit, whatever its supplement has become.
  const dose = editedLog ? { ...editedLog, id: editedLog.supplementId } : selectedSupplement;

  const amount = useNumericField({
    initialValue: dose?.doseAmount ?? null,
    limits: DOSE_AMOUNT_LIMITS,
    unit: dose ? t(`common.doseUnit.${dose.doseUnit}`, { count: dose.doseAmount }) : '',
  });
  const form = useLogForm(editedLog, [amount]);
  if (!dose) return <Redirect href="/supplement" />;

  function selectSupplement(supplement: Supplement): void {
    setSelectedSupplement(supplement);
    amount.setValue(supplement.doseAmount);
  }

  const saveDose = (): void => {
    if (amount.value === null) return amount.revealError();
    form.submit(createDoseLog(store, { ...dose, doseAmount: amount.value }, form.logTime.instant));
  };

  return (
    <LogSheet
      title={editedLog ? getSupplementName(supplements, dose.id) : t('logging.dose')}
      form={form}
      onSave={saveDose}
    >
      {!editedLog && (
        <ChipGroup label={t('logging.supplement')}>
          {activeSupplements.map((supplement) => (
            <Chip
              key={supplement.id}
              role="radio"
              title={supplement.name}
              isSelected={supplement.id === dose.id}
              onPress={() => selectSupplement(supplement)}
            />
          ))}
        </ChipGroup>
      )}
      <AmountField
        label={t('logging.amount')}
        field={amount}
        stepSize={dose.doseAmount >= 100 ? 50 : Math.min(dose.doseAmount, 1)}
        hue="dose"
      />
    </LogSheet>
  );
}
