import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/model';
import { AmountField } from '@/shared/components/AmountField';
import { Button } from '@/shared/components/Button';
import { Footnote } from '@/shared/components/Footnote';
import { Group } from '@/shared/components/Group';
import { StackPage } from '@/shared/components/StackPage';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useVolumeField } from '@/shared/hooks/useVolumeField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

const POSITIONS = ['first', 'second', 'third'] as const;

export function QuickAddAmountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const profile = useStoreState((state) => state.profile);
  const first = useVolumeField('log', profile.quickAddMl[0], profile.unitVolume);
  const second = useVolumeField('log', profile.quickAddMl[1], profile.unitVolume);
  const third = useVolumeField('log', profile.quickAddMl[2], profile.unitVolume);
  const fields = { first, second, third };
  const { discardDialog, saveAndClose } = useDiscardGuard(
    first.isDirty || second.isDirty || third.isDirty,
  );
  const quickAddMl: Profile['quickAddMl'] | null =
    first.valueMl === null || second.valueMl === null || third.valueMl === null
      ? null
      : [first.valueMl, second.valueMl, third.valueMl];

  const saveButton = (
    <Button
      title={t('common.save')}
      isDisabled={!quickAddMl}
      onPress={() => quickAddMl && saveAndClose(() => updateProfile(store, { quickAddMl }))}
    />
  );
  return (
    <StackPage title={t('settings.quickAdd')} footer={saveButton}>
      {POSITIONS.map((position) => (
        <Group key={position} title={t(`settings.quickAddPage.${position}`)}>
          <AmountField
            label={t(`settings.quickAddPage.${position}`)}
            field={fields[position]}
            stepSize={fields[position].stepSize}
            hue="water"
          />
        </Group>
      ))}
      <Footnote text={t('settings.quickAddPage.note')} />
      {discardDialog}
    </StackPage>
  );
}
