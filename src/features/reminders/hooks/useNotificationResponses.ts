import { router } from 'expo-router';
import { useEffect } from 'react';

import type { ScheduledNotification } from '@/domain/scheduledNotification';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { logNotificationAction } from '@/store/reminderActions';

function openMatchingScreen({ target }: ScheduledNotification): void {
  const tab = target === 'dose' ? '/supplements' : '/';
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
  if (target === 'protein') router.push('/log/protein');
}

/** Opens the screen of a tapped notification, and logs what its action button offers. */
export function useNotificationResponses(): void {
  const { store, services } = useRuntime();
  useEffect(
    () =>
      services.notifier.subscribeToResponses(({ notification, isActionPressed }) => {
        if (isActionPressed) logNotificationAction(store, notification);
        openMatchingScreen(notification);
      }),
    [store, services],
  );
}
