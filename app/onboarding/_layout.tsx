import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AnswersProvider } from '@/features/onboarding/components/AnswersProvider';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout(): ReactNode {
  return (
    <AnswersProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </AnswersProvider>
  );
}
