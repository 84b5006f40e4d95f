import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

const PAGE_ROUTES = [
  '(tabs)',
  'supplement',
  'reminders',
  'widgets',
  'settings/index',
  'settings/profile',
  'settings/goals',
  'settings/quick-add',
];
const SHEET_ROUTES = ['log/water', 'log/protein', 'log/dose', 'log/preset'];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactNode {
  const { palette, scheme } = useAppTheme();
  const isOnboarded = useStoreState((state) => state.profile.onboarded);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          {PAGE_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
