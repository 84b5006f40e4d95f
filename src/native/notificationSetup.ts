import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '@/domain/scheduledNotification';

export const LOG_ACTION_ID = 'log';

const CHANNEL_IDS = ['water', 'protein', 'dose', 'renewal'] as const;

export function getChannelId({ target }: ScheduledNotification): (typeof CHANNEL_IDS)[number] {
  return target === 'smartWater' ? 'water' : target;
}

/** Registers channels and categories with the system, each once per process. */
export interface NotificationSetup {
  registerChannels(): Promise<void>;
  /** Returns the id of the category whose one button has `actionTitle`. */
  registerCategory(actionTitle: string): Promise<string>;
}

export function createNotificationSetup(): NotificationSetup {
  let hasChannels = false;
  const categoryIds = new Set<string>();

  return {
    async registerChannels() {
      if (hasChannels || Platform.OS !== 'android') return;
      for (const id of CHANNEL_IDS) {
        const name = t(`reminders.channel.${id}`);
        await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
      }
      hasChannels = true;
    },

    async registerCategory(actionTitle) {
      // A category per title keeps the button of a delivered notification true to its amount.
      // expo-notifications does not allow `:` or `-` in the id.
      const id = actionTitle.replace(/[\s:-]/g, '_');
      if (categoryIds.has(id)) return id;
      // A background action can be lost on iOS and handled twice on Android.
      const options = { opensAppToForeground: true };
      await setNotificationCategoryAsync(id, [
        { identifier: LOG_ACTION_ID, buttonTitle: actionTitle, options },
      ]);
      categoryIds.add(id);
      return id;
    },
  };
}
