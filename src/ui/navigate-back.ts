import { router } from 'expo-router';

/** Closes the current screen. A screen that a link opened may have no history, and then falls back to the root. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
