import type { SystemSettings } from '../../src/services/system-settings';

export const previewSystemSettings: SystemSettings = {
  openAppSettings: async () => window.alert("On a phone, this opens the app's page in Settings."),
};
