import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Notifier } from '@/services/notifier';

export function createNativeNotifier(): Notifier {
  return {
    getPermission: async () => (await getPermissionsAsync()).status,
    requestPermission: async () => (await requestPermissionsAsync()).status,
  };
}
