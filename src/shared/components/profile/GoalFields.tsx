import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalForm } from '../../hooks/useGoalForm';
import { AmountField } from '../AmountField';
import { Group } from '../Group';
import { RowCard } from '../RowCard';
import { SwitchRow } from '../SwitchRow';

interface GoalFieldsProps {
  form: GoalForm;
  /** Shown below the water goal. */
  unitControl?: ReactNode;
}

export function GoalFields({ form, unitControl }: GoalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { water, protein, isProteinOn, setIsProteinOn } = form;
  return (
    <>
      <Group title={t('common.water')}>
        <AmountField
          label={t('profile.waterGoal')}
          field={water}
          stepSize={water.stepSize}
          hue="water"
        />
        {unitControl}
      </Group>
      <Group title={t('common.protein')}>
        <RowCard>
          <SwitchRow
            icon="barbell-outline"
            title={t('profile.trackProtein')}
            isOn={isProteinOn}
            onChange={setIsProteinOn}
          />
        </RowCard>
        {isProteinOn && (
          <AmountField
            label={t('profile.proteinGoal')}
            field={protein}
            stepSize={1}
            hue="protein"
          />
        )}
      </Group>
    </>
  );
}
