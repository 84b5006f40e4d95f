import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PRESET_COUNT, PROTEIN_LOG_LIMITS } from '@/domain/limits';
import { AmountField } from '@/shared/components/AmountField';
import { Button } from '@/shared/components/Button';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FieldError } from '@/shared/components/FieldError';
import { LabeledField } from '@/shared/components/LabeledField';
import { SheetPage } from '@/shared/components/SheetPage';
import { TextField } from '@/shared/components/TextField';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useNameField } from '@/shared/hooks/useNameField';
import { useNumericField } from '@/shared/hooks/useNumericField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { addPreset, deletePreset, updatePreset } from '@/store/presetActions';

export function PresetSheet(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once, so that the sheet does not change while it closes after Save or Delete.
  const [presets] = useState(() => store.getState().presets);
  const editedPreset = presets.find((preset) => preset.id === id);
  const isOverLimit = !editedPreset && presets.length >= MAX_PRESET_COUNT;

  const label = useNameField(editedPreset?.label ?? '', 'required');
  const initialValue = editedPreset?.grams ?? null;
  const grams = useNumericField({ initialValue, limits: PROTEIN_LOG_LIMITS, unit: 'g' });
  const { discardDialog, saveAndClose } = useDiscardGuard(label.isDirty || grams.isDirty);
  const isSaveBlocked = isOverLimit || label.errorMessage !== null || grams.errorMessage !== null;

  function savePreset(): void {
    label.revealError();
    grams.revealError();
    if (label.value === null || grams.value === null) return;
    const fields = { label: label.value, grams: grams.value };
    saveAndClose(() =>
      editedPreset ? updatePreset(store, { ...editedPreset, ...fields }) : addPreset(store, fields),
    );
  }

  const deleteButton = editedPreset && (
    <DeleteButton
      label={t('logging.presets.delete')}
      title={t('logging.presets.deleteTitle')}
      message={t('logging.presets.deleteMessage', { label: editedPreset.label })}
      onDelete={() => saveAndClose(() => deletePreset(store, editedPreset.id))}
    />
  );
  return (
    <SheetPage
      title={t(editedPreset ? 'logging.presets.editTitle' : 'logging.presets.add')}
      headerAction={deleteButton}
      footer={<Button title={t('common.save')} isDisabled={isSaveBlocked} onPress={savePreset} />}
    >
      <FieldError
        message={isOverLimit ? t('logging.presets.limitError', { max: MAX_PRESET_COUNT }) : null}
      />
      <TextField
        label={t('logging.presets.name')}
        placeholder={t('logging.presets.namePlaceholder')}
        value={label.text}
        errorMessage={label.errorMessage}
        autoFocus={!editedPreset && !isOverLimit}
        onChangeText={label.setText}
      />
      <LabeledField label={t('logging.presets.grams')}>
        <AmountField label={t('logging.presets.grams')} field={grams} stepSize={5} hue="protein" />
      </LabeledField>
      {discardDialog}
    </SheetPage>
  );
}
