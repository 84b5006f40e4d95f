import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDay } from '@/domain/days';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { RowCard } from '@/shared/components/RowCard';
import { StackPage } from '@/shared/components/StackPage';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useFormatters } from '@/shared/hooks/useFormatters';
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
  const { formatDay } = useFormatters();
  const tomorrow = useStoreState((state) => shiftDay(state.today, 1));
  // Between midnight and wake, "tomorrow" would be read as "after I sleep".
  const isNight = useStoreState((state) => toTimeOfDay(state.nowMs) < state.profile.wakeTime);

  return (
    <StackPage title={t('reminders.title')}>
      <PermissionBanner />
      <RowCard>
        <SwitchRow
          icon={isMuted ? 'notifications-off' : 'notifications-off-outline'}
          title={t('reminders.mute.title')}
          subtitle={t(isNight ? 'reminders.mute.nightHint' : 'reminders.mute.hint', {
            weekday: formatDay(tomorrow, 'weekday'),
          })}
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
