import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/shared/components/RowCard';
import { StackPage } from '@/shared/components/StackPage';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { setMutedToday } from '@/store/reminderActions';
import { selectIsMutedToday } from '@/store/selectors';

import { PermissionBanner } from '../components/PermissionBanner';
import { RelatedSettings } from '../components/RelatedSettings';
import { ReminderSettingGroup } from '../components/ReminderSettingGroup';
import { SmartPaceCard } from '../components/SmartPaceCard';
import { UpcomingReminders } from '../components/UpcomingReminders';
import { useReminderPlan } from '../hooks/useReminderPlan';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const plan = useReminderPlan();
  const isMuted = useStoreState(selectIsMutedToday);
  const isProteinTracked = useStoreState((state) => state.profile.proteinGoalG > 0);

  return (
    <StackPage title={t('reminders.title')}>
      <PermissionBanner />
      <RowCard>
        <SwitchRow
          icon={isMuted ? 'notifications-off' : 'notifications-off-outline'}
          title={t('reminders.mute.title')}
          subtitle={t('reminders.mute.hint')}
          isOn={isMuted}
          onChange={(isOn) => setMutedToday(store, isOn)}
        />
      </RowCard>
      <ReminderSettingGroup target="water" smartContent={<SmartPaceCard plan={plan} />} />
      {isProteinTracked && <ReminderSettingGroup target="protein" />}
      <UpcomingReminders plan={plan} />
      <RelatedSettings />
    </StackPage>
  );
}
