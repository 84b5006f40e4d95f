import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_UNITS, type DoseUnit } from '@/domain/model';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { Dialog } from '@/shared/components/Dialog';
import { FieldError } from '@/shared/components/FieldError';
import { FieldPair } from '@/shared/components/FieldPair';
import { PickerButton } from '@/shared/components/PickerButton';
import { TextField } from '@/shared/components/TextField';
import type { NumericField } from '@/shared/hooks/useNumericField';

interface DoseFieldsProps {
  amount: NumericField;
  unit: DoseUnit;
  onChangeUnit: (unit: DoseUnit) => void;
}

export function DoseFields({ amount, unit, onChangeUnit }: DoseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isUnitPickerOpen, setIsUnitPickerOpen] = useState(false);
  const closeUnitPicker = (): void => setIsUnitPickerOpen(false);
  const getUnitName = (doseUnit: DoseUnit): string =>
    t(`common.doseUnit.${doseUnit}`, { count: amount.value ?? 0 });

  function selectUnit(newUnit: DoseUnit): void {
    closeUnitPicker();
    onChangeUnit(newUnit);
  }

  return (
    <>
      <FieldPair>
        <TextField
          label={t('supplements.editor.dose')}
          placeholder="0"
          inputMode="decimal"
          value={amount.text}
          isInvalid={amount.errorMessage !== null}
          onChangeText={amount.setText}
        />
        <PickerButton
          label={t('supplements.editor.unit')}
          valueText={getUnitName(unit)}
          icon="chevron-down"
          onPress={() => setIsUnitPickerOpen(true)}
        />
      </FieldPair>
      <FieldError message={amount.errorMessage} />
      {isUnitPickerOpen && (
        <Dialog title={t('supplements.editor.unit')} onClose={closeUnitPicker}>
          <ChipGroup label={t('supplements.editor.unit')}>
            {DOSE_UNITS.map((option) => (
              <Chip
                key={option}
                role="radio"
                title={getUnitName(option)}
                isSelected={option === unit}
                onPress={() => selectUnit(option)}
              />
            ))}
          </ChipGroup>
          <Button title={t('common.cancel')} variant="tinted" onPress={closeUnitPicker} />
        </Dialog>
      )}
    </>
  );
}
