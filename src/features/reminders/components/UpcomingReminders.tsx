import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '@/domain/reminders/reminder';
import { Group } from '@/shared/components/Group';
import { LOG_TYPE_ICONS } from '@/shared/components/Icon';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';

import { listUpcomingRows } from '../helpers/upcomingReminders';

interface UpcomingRemindersProps {
  plan: readonly Reminder[];
}

export function UpcomingReminders({ plan }: UpcomingRemindersProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useStoreState((state) => state.today);
  const isPermitted = useStoreState((state) => state.notificationPermission === 'granted');
  const rows = isPermitted ? listUpcomingRows(plan, today, formatters) : [];

  return (
    <Group title={t('reminders.upcoming.title')}>
      <RowCard>
        {rows.map(({ key, type, title, detail, time }) => (
          <ItemRow
            key={key}
            icon={LOG_TYPE_ICONS[type]}
            hue={type}
            title={title}
            subtitle={detail}
            value={time}
            valueTone="neutral"
          />
        ))}
        {rows.length === 0 && (
          <ItemRow
            icon="time-outline"
            title={t('reminders.upcoming.emptyTitle')}
            subtitle={t(`reminders.upcoming.${isPermitted ? 'emptyHint' : 'blockedHint'}`)}
          />
        )}
      </RowCard>
    </Group>
  );
}
