import { createAccountStore } from './account-store';

export type ThemePreference = 'system' | 'light' | 'dark';

export const usePreferencesStore = createAccountStore<{ theme: ThemePreference }>({
  name: 'preferences',
  version: 1,
  initialState: { theme: 'system' },
});

export function saveThemePreference(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}
