import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ACTIVE_SUPPLEMENT_COUNT } from '@/domain/limits';
import { filterActiveSupplements } from '@/domain/supplements';
import { Button } from '@/shared/components/Button';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FieldError } from '@/shared/components/FieldError';
import { StackPage } from '@/shared/components/StackPage';
import { TextField } from '@/shared/components/TextField';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { addSupplement, deleteSupplement, updateSupplement } from '@/store/supplementActions';

import { DoseFields } from '../components/DoseFields';
import { DosesPerDayStepper } from '../components/DosesPerDayStepper';
import { ScheduleFields } from '../components/ScheduleFields';
import { useSupplementForm } from '../hooks/useSupplementForm';

export function SupplementEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once, so that the page does not change while it closes after Save or Delete.
  const [supplements] = useState(() => filterActiveSupplements(store.getState().supplements));
  const editedSupplement = supplements.find((supplement) => supplement.id === id);
  const isOverLimit = !editedSupplement && supplements.length >= MAX_ACTIVE_SUPPLEMENT_COUNT;
  const form = useSupplementForm(editedSupplement);
  const { discardDialog, saveAndClose } = useDiscardGuard(form.isDirty);

  function saveSupplement(): void {
    const fields = form.validate();
    if (!fields) return;
    saveAndClose(() => {
      if (editedSupplement) updateSupplement(store, editedSupplement.id, fields);
      else addSupplement(store, fields);
    });
  }

  const deleteButton = editedSupplement && (
    <DeleteButton
      label={t('supplements.editor.delete')}
      title={t('supplements.editor.deleteTitle')}
      message={t('supplements.editor.deleteMessage', { name: editedSupplement.name })}
      onDelete={() => saveAndClose(() => deleteSupplement(store, editedSupplement.id))}
    />
  );
  return (
    <StackPage
      title={t(editedSupplement ? 'supplements.editor.editTitle' : 'supplements.editor.addTitle')}
      headerAction={deleteButton}
      footer={
        <Button
          title={t('common.save')}
          isDisabled={isOverLimit || form.isSaveBlocked}
          onPress={saveSupplement}
        />
      }
    >
      <FieldError
        message={
          isOverLimit
            ? t('supplements.editor.limitError', { max: MAX_ACTIVE_SUPPLEMENT_COUNT })
            : null
        }
      />
      <TextField
        label={t('supplements.editor.name')}
        placeholder={t('supplements.editor.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={form.name.text}
        errorMessage={form.name.errorMessage}
        onChangeText={form.name.setText}
      />
      <DoseFields
        amount={form.doseAmount}
        unit={form.selections.doseUnit}
        onChangeUnit={(doseUnit) => form.select({ doseUnit })}
      />
      <DosesPerDayStepper
        value={form.selections.dosesPerDay}
        onChange={(dosesPerDay) => form.select({ dosesPerDay })}
      />
      <ScheduleFields form={form} />
      {discardDialog}
    </StackPage>
  );
}
