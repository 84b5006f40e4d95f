import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useStoreState } from '@/shared/hooks/useStoreState';
import { AppThemeProvider } from '@/shared/providers/AppThemeProvider';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { TEXT_FONTS } from '@/shared/theme/fonts';

import { LoadFailureScreen } from '../screens/LoadFailureScreen';

const FONTS = { ...TEXT_FONTS, ...Ionicons.font };

interface AppShellProps {
  children: ReactNode;
}

/** Starts the runtime, and keeps the splash screen until the fonts and the store are loaded. */
export function AppShell({ children }: AppShellProps): ReactNode {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoaded = useStoreState((state) => state.isLoaded);
  const loadFailure = useStoreState((state) => (state.isLoaded ? null : state.readFailure));
  const isReady = (areFontsLoaded || fontError !== null) && (isLoaded || loadFailure !== null);

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => {
    if (isReady) runtime.services.systemUi.hideSplashScreen();
  }, [runtime, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          {loadFailure ? <LoadFailureScreen reason={loadFailure} /> : children}
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
