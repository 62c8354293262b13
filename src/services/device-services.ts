import { deviceConnectivity } from './connectivity';
import { deviceDatePicker } from './date-picker';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { createDeviceSocket } from './socket';
import { deviceSystemSettings } from './system-settings';

/** Each entry point adds its own `pushService`. */
export const deviceServices: Omit<Services, 'pushService'> = {
  connectOptions: { defaultServerAddress: '', allowsPlainHttp: false },
  connectivity: deviceConnectivity,
  createSocket: createDeviceSocket,
  datePicker: deviceDatePicker,
  secureStorage: deviceSecureStorage,
  systemSettings: deviceSystemSettings,
};
