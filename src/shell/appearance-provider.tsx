import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../store/preferences-store';
import { fontAssets } from '../theme/fonts';
import { ThemeProvider, themes } from '../theme/theme';

/** Loads the fonts, and applies the user's theme to the app and the system bars. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = usePreferencesStore((state) => state.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  // System pickers and share sheets follow this setting.
  useEffect(() => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(themes[colorScheme].colors.background);
  }, [colorScheme]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
