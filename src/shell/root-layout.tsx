import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useRef, type ReactNode } from 'react';

import { useCurrentUserId } from '../store/session-store';
import { useTheme } from '../theme/theme';
import { ContentBelowOverlays, OverlayHost } from '../ui/overlay';
import { ToastHost } from '../ui/toast';
import { PendingLinkContext } from './pending-link';

export function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const userId = useCurrentUserId();
  const pendingLinkRef = useRef<string>(null);
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <BottomSheetModalProvider>
        <PendingLinkContext value={pendingLinkRef}>
          <ContentBelowOverlays>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          </ContentBelowOverlays>
        </PendingLinkContext>
        {/* The key closes a user's open dialogs and sheets when their session ends. */}
        <OverlayHost key={userId} />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationThemeProvider>
  );
}
