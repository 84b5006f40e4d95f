import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

/** Offers the system's dialog while it can still be shown, and the system settings after that. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { reminders, services } = useRuntime();
  const permission = useStoreState((state) => state.notificationPermission);
  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Banner
      hue={isDenied ? 'warning' : 'water'}
      icon={isDenied ? 'notifications-off' : 'notifications'}
      title={t(`reminders.permission.${permission}.title`)}
      message={t(`reminders.permission.${permission}.message`)}
      actionLabel={t(`reminders.permission.${permission}.action`)}
      onAction={() =>
        void (isDenied
          ? services.notifier.openNotificationSettings()
          : reminders.requestPermission())
      }
    />
  );
}
