import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
}

export const deviceSystemSettings: SystemSettings = { openAppSettings: openSettings };
