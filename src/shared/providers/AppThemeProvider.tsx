import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { useRuntime } from './RuntimeProvider';
import { useStoreState } from '../hooks/useStoreState';
import { type ColorScheme, type Palette, PALETTES } from '../theme/palette';

/** The text size from which side-by-side layouts stack. */
const LARGE_TEXT_SCALE = 1.3;

interface Theme {
  scheme: ColorScheme;
  palette: Palette;
  fontScale: number;
  isLargeText: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactNode {
  const { systemUi } = useRuntime().services;
  const preference = useStoreState((state) => state.profile.theme);
  const fontScale = useStoreState((state) => state.deviceSettings.fontScale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useIsMotionReduced();
  const scheme = preference === 'system' ? systemScheme : preference;
  const palette = PALETTES[scheme];

  useEffect(() => systemUi.applyTheme(preference, palette.page), [systemUi, preference, palette]);

  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  return (
    <ThemeContext value={{ scheme, palette, fontScale, isLargeText, isMotionReduced }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useAppTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useAppTheme must be called inside AppThemeProvider');
  return theme;
}
