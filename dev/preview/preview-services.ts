import type { Services } from '../../src/services/services';
import { previewDatePicker } from './date-picker';
import { previewSecureStorage } from './secure-storage';
import { createPreviewSocket } from './socket';
import { previewSystemSettings } from './system-settings';

/** Fakes for the device services that do not work in a browser. */
export const previewServices = {
  createSocket: createPreviewSocket,
  datePicker: previewDatePicker,
  secureStorage: previewSecureStorage,
  systemSettings: previewSystemSettings,
} satisfies Partial<Services>;
