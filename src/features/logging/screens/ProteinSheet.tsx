import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PROTEIN_LOG_LIMITS } from '@/domain/limits';
import type { ProteinLog } from '@/domain/model';
import { AmountField } from '@/shared/components/AmountField';
import { Group } from '@/shared/components/Group';
import { TextField } from '@/shared/components/TextField';
import { useNameField } from '@/shared/hooks/useNameField';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { createProteinLog } from '@/store/logActions';

import { LogSheet } from '../components/LogSheet';
import { PresetGrid } from '../components/PresetGrid';
import { useEditedLog } from '../hooks/useEditedLog';
import { useLogForm } from '../hooks/useLogForm';

export function ProteinSheet(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const editedLog = useEditedLog('protein');
  const initialValue = editedLog?.grams ?? null;
  const grams = useNumericField({ initialValue, limits: PROTEIN_LOG_LIMITS, unit: 'g' });
  const label = useNameField(editedLog?.label ?? '', 'optional');
  const form = useLogForm(editedLog, [grams, label]);

  function logProtein(fields: Pick<ProteinLog, 'grams' | 'label'>): void {
    form.submit(createProteinLog(store, fields, form.logTime.instant));
  }

  function saveFields(): void {
    if (grams.value === null) return grams.revealError();
    logProtein({ grams: grams.value, label: label.value || null });
  }

  const amountField = (
    <AmountField label={t('logging.amount')} field={grams} stepSize={5} hue="protein" />
  );
  return (
    <LogSheet
      title={t(editedLog ? 'logging.editProtein' : 'common.protein')}
      form={form}
      onSave={saveFields}
    >
      {editedLog ? (
        amountField
      ) : (
        <>
          <PresetGrid onLog={logProtein} />
          <Group title={t('logging.enterAmount')}>{amountField}</Group>
        </>
      )}
      <TextField
        label={t('logging.label')}
        placeholder={t('logging.labelPlaceholder')}
        value={label.text}
        errorMessage={label.errorMessage}
        onChangeText={label.setText}
      />
    </LogSheet>
  );
}
