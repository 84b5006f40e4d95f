import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_PREFERENCES } from '@/domain/model';
import { Group } from '@/shared/components/Group';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackPage } from '@/shared/components/StackPage';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

import { DataGroup } from '../components/DataGroup';
import { LoggingGroup } from '../components/LoggingGroup';
import { describeGoals } from '../helpers/describeGoals';

export function SettingsMenuScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const formatters = useFormatters();
  const profile = useStoreState((state) => state.profile);
  const waterReminderMode = useStoreState((state) => state.reminderSettings.water.mode);
  const { weightKg, unitWeight, activity } = profile;
  const profileSummary =
    weightKg === null
      ? t('settings.noWeight')
      : `${formatters.formatWeight(weightKg, unitWeight)} · ${t(`profile.activityLevel.${activity}`)}`;

  return (
    <StackPage title={t('settings.title')}>
      <Group title={t('settings.you')}>
        <RowCard>
          <ItemRow
            icon="person-outline"
            title={t('settings.profile')}
            value={profileSummary}
            hasChevron
            onPress={() => router.navigate('/settings/profile')}
          />
          <ItemRow
            icon="flag-outline"
            title={t('settings.goals')}
            value={describeGoals(profile, profile.unitVolume, formatters)}
            hasChevron
            onPress={() => router.navigate('/settings/goals')}
          />
          <ItemRow
            icon="notifications-outline"
            title={t('settings.reminders')}
            value={t(`common.reminderMode.${waterReminderMode}`)}
            hasChevron
            onPress={() => router.navigate('/reminders')}
          />
        </RowCard>
      </Group>
      <LoggingGroup />
      <Group title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES}
          value={profile.theme}
          getOptionLabel={(theme) => t(`settings.themeOption.${theme}`)}
          onChange={(theme) => updateProfile(store, { theme })}
        />
      </Group>
      <DataGroup />
    </StackPage>
  );
}
