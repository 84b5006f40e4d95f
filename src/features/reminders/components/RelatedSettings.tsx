import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/shared/components/Group';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

/** Links to the settings that affect reminders but live on other screens. */
export function RelatedSettings(): ReactNode {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useRuntime().services.notifier;

  return (
    <Group title={t('reminders.related.title')}>
      <RowCard>
        <ItemRow
          icon="capsule-outline"
          title={t('reminders.related.supplements')}
          subtitle={t('reminders.related.supplementsHint')}
          hasChevron
          onPress={() => router.dismissTo('/supplements')}
        />
        <ItemRow
          icon="moon-outline"
          title={t('reminders.related.wakingHours')}
          subtitle={t('reminders.related.wakingHoursHint')}
          hasChevron
          onPress={() => router.push('/settings/profile')}
        />
        {openExactAlarmSettings && (
          <ItemRow
            icon="alarm-outline"
            title={t('reminders.related.exactAlarms')}
            subtitle={t('reminders.related.exactAlarmsHint')}
            hasChevron
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </RowCard>
    </Group>
  );
}
