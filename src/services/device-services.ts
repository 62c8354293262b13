import { deviceConnectivity } from './connectivity';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { createDeviceSocket } from './socket';

export const deviceServices: Services = {
  connectOptions: { defaultServerAddress: '', allowsPlainHttp: false },
  connectivity: deviceConnectivity,
  createSocket: createDeviceSocket,
  secureStorage: deviceSecureStorage,
};
