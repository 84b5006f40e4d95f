import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useNotificationResponses } from '@/features/reminders/hooks/useNotificationResponses';
import { TabBar } from '@/features/shell/components/TabBar';

export default function TabsLayout(): ReactNode {
  useNotificationResponses();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
